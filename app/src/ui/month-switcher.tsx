import { formatMonth } from '@boat-logging/core/format/time';
import { addMonths } from '@boat-logging/core/time/calendar';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { MAX_CHROME_FONT_SCALE, useColors } from './theme';

interface MonthSwitcherProps {
  /** "2026-10". */
  month: string;
  minMonth?: string;
  maxMonth?: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, minMonth, maxMonth, onChange }: MonthSwitcherProps) {
  const colors = useColors();
  return (
    <Row padding="xs" style={{ backgroundColor: colors.panel }}>
      <IconButton
        label="Previous month"
        icon="chevron-left"
        color="onPanelAccent"
        isDisabled={minMonth !== undefined && month <= minMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        color="onPanel"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        isCentered
        style={{ flex: 1 }}
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        label="Next month"
        icon="chevron-right"
        color="onPanelAccent"
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
