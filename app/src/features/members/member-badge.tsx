import { Badge } from '../../ui/badge';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';

export function MemberBadge({ name }: { name: string }) {
  const [initial = ''] = name;
  return (
    <Badge>
      <Text variant="heading" color="onPanel" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </Badge>
  );
}

/** The badge of someone who has not joined. */
export function InviteeBadge({ icon, color }: { icon: IconName; color: ColorName }) {
  return (
    <Badge outlineColor={color}>
      <Icon name={icon} color={color} size={20} />
    </Badge>
  );
}
