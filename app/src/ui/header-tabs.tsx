import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { TOUCH_TARGET, useColors } from './theme';
import { Touchable } from './touchable';

interface HeaderTabsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (value: Option) => void;
}

/** Switches between the views of a screen. It goes directly under the header. */
export function HeaderTabs<Option extends string>({
  label,
  options,
  value,
  onChange,
}: HeaderTabsProps<Option>) {
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={label} style={{ backgroundColor: colors.panel }}>
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={option}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.tab, { borderColor: isSelected ? colors.onPanelAccent : colors.panel }]}
          >
            <Text
              variant="strong"
              color={isSelected ? 'onPanel' : 'onPanelMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {option}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
