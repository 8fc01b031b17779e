import { formatMonth } from '@boat-logging/core/format/time';
import { addMonths } from '@boat-logging/core/time/calendar';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';

interface MonthSwitcherProps {
  month: string;
  maxMonth: string;
  onChange: (month: string) => void;
}

export function MonthSwitcher({ month, maxMonth, onChange }: MonthSwitcherProps) {
  const colors = useColors();
  return (
    <Row padding="xs" style={{ backgroundColor: colors.panel }}>
      <IconButton
        label="Previous month"
        icon="chevron-left"
        color="onPanelAccent"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        color="onPanel"
        isCentered
        style={{ flex: 1 }}
      >
        {formatMonth(month)}
      </Text>
      <IconButton
        label="Next month"
        icon="chevron-right"
        color="onPanelAccent"
        isDisabled={month >= maxMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
