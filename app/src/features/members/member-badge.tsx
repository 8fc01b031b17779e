import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, useColors, type ColorName } from '../../ui/theme';

export function MemberBadge({ name }: { name: string }) {
  const colors = useColors();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.panelBorder }]}>
      <Text variant="heading" color="onPanel" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

/** The badge of someone who has not joined. */
export function InviteeBadge({ icon, color }: { icon: IconName; color: ColorName }) {
  const colors = useColors();
  return (
    <View style={[styles.badge, styles.outline, { borderColor: colors[color] }]}>
      <Icon name={icon} color={color} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { borderWidth: 1, borderStyle: 'dashed' },
});
