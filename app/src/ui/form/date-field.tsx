import { formatDate } from '@boat-logging/core/format/time';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Icon } from '../icon';
import { Sheet } from '../sheet';
import { fonts, space, typography, useColors, type Colors } from '../theme';
import { CalendarDay } from './calendar-day';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

const MONDAY = 1;

/** Dates have the form "2026-10-25". */
interface DateFieldProps extends FieldProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

function createCalendarTheme(colors: Colors): CalendarProps['theme'] {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.text,
    textMonthFontFamily: fonts.bold,
    textMonthFontSize: typography.strong.fontSize,
    textMonthFontWeight: 'normal',
    textSectionTitleColor: colors.textMuted,
    textDayHeaderFontFamily: fonts.medium,
  };
}

export function DateField({ value, minDate, maxDate, onChange, ...field }: DateFieldProps) {
  const colors = useColors();
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={formatDate(value)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={field.label} onClose={sheet.close}>
          <Calendar
            // Calendar reads its theme only when it mounts.
            key={colors.surface}
            theme={createCalendarTheme(colors)}
            style={{ marginBottom: space.md }}
            initialDate={value}
            minDate={minDate}
            maxDate={maxDate}
            firstDay={MONDAY}
            hideExtraDays
            markedDates={{ [value]: { selected: true } }}
            dayComponent={CalendarDay}
            renderArrow={(direction) => <Icon name={`chevron-${direction}`} color="accent" />}
            onDayPress={({ dateString }) => {
              sheet.close();
              onChange(dateString);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
