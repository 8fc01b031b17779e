import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_CHROME_FONT_SCALE, space, TOUCH_TARGET, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface NoticeRowProps {
  icon: IconName;
  title: string;
  /** A few words, shown beside `title`. */
  message?: string;
  isAlert?: boolean;
  onPress: () => void;
  /** Replaces the chevron with a Dismiss button, and colours `title` as a link instead. */
  onDismiss?: () => void;
}

/** A one-line `Banner` for a state that lasts, so that several leave room for the map. */
export function NoticeRow({ icon, title, message, isAlert, onPress, onDismiss }: NoticeRowProps) {
  const colors = useColors();
  const backgroundColor = isAlert ? colors.alertSurface : colors.accentSurface;
  return (
    <Row style={[styles.row, { backgroundColor, borderColor: colors.border }]}>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon name={icon} color={isAlert ? 'alert' : 'accent'} size={22} />
        <Row isFlexible isWrapping style={styles.text}>
          <Text
            variant="strong"
            color={onDismiss ? 'accent' : 'text'}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
              {message}
            </Text>
          )}
        </Row>
        {!onDismiss && <Icon name="chevron-right" />}
      </Touchable>
      {onDismiss && (
        <IconButton label="Dismiss" icon="close" color="textMuted" onPress={onDismiss} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  text: { justifyContent: 'space-between', columnGap: space.sm, marginLeft: space.md },
});
