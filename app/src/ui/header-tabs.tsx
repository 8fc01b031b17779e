import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { MAX_CHROME_FONT_SCALE, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

interface HeaderTabsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  /** A count above 0 marks its tab with a dot. */
  unreadCounts?: Partial<Record<Option, number>>;
  onChange: (value: Option) => void;
}

/** Switches between the views of a screen. It goes directly under the header. */
export function HeaderTabs<Option extends string>({
  label,
  options,
  value,
  unreadCounts,
  onChange,
}: HeaderTabsProps<Option>) {
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={label} style={{ backgroundColor: colors.panel }}>
      {options.map((option) => {
        const isSelected = option === value;
        const unreadCount: number = unreadCounts?.[option] ?? 0;
        return (
          <Touchable
            key={option}
            role="radio"
            label={option}
            accessibilityHint={unreadCount > 0 ? `${unreadCount} unread` : undefined}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.tab, { borderColor: isSelected ? colors.onPanelAccent : colors.panel }]}
          >
            <Text
              variant="strong"
              color={isSelected ? 'onPanel' : 'onPanelMuted'}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {option}
            </Text>
            {unreadCount > 0 && <View style={[styles.dot, { backgroundColor: colors.signal }]} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    flexDirection: 'row',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
  dot: { width: space.sm, height: space.sm, borderRadius: space.xs },
});
