import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import type { ColorName } from './theme';

export interface IconLabelProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
}

export function IconLabel({ icon, text, color = 'textMuted', ...textProps }: IconLabelProps) {
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="caption" color={color} style={{ flexShrink: 1 }} {...textProps}>
        {text}
      </Text>
    </Row>
  );
}
