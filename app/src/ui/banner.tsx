import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row, RowContent } from './layout';
import { Text } from './text';
import { space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

/** Most banners do not scroll, and must leave room for the screen below them. */
const MAX_FONT_SCALE = 1.5;

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  isAlert?: boolean;
  actions?: { label: string; onPress: () => void }[];
  trailing?: ReactNode;
}

export function Banner({ icon, title, message, isAlert, actions, trailing }: BannerProps) {
  const colors = useColors();
  const color = isAlert ? 'alert' : 'accent';
  const backgroundColor = isAlert ? colors.alertSurface : colors.accentSurface;
  return (
    <Row
      role={isAlert ? 'alert' : 'status'}
      gap="md"
      style={[styles.banner, { backgroundColor, borderColor: colors.border }]}
    >
      <Icon name={icon} color={color} size={22} />
      <RowContent trailing={trailing}>
        <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {message}
          </Text>
        )}
        {actions && (
          <Row isWrapping style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} label={label} onPress={onPress} style={styles.action}>
                <Text variant="strong" maxFontSizeMultiplier={MAX_FONT_SCALE} color={color}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </Row>
        )}
      </RowContent>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
  },
  actions: { columnGap: space.xl, marginBottom: -space.md },
  action: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
});
