import { formatDate } from '@boat-logging/core/format/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { Row } from '../layout';
import { MonthSwitcher } from '../month-switcher';
import { Text } from '../text';
import { MAX_CHROME_FONT_SCALE, space, TOUCH_TARGET } from '../theme';
import { GridOption } from './grid-option';

const MONDAY = 1;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
/** The margin that `Calendar` puts above and below each week. */
const WEEK_MARGIN = 7;

const getMonth = (date: string) => date.slice(0, 7);

/** Replaces the header of `Calendar`, whose arrows are small and have no accessible name. */
function WeekdayRow() {
  return (
    <Row aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          isCentered
          style={styles.weekday}
        >
          {weekday}
        </Text>
      ))}
    </Row>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

/** Replaces the day of `Calendar`, whose touch target is 32 points. */
function Day({ date, state, marking, onPress }: DayProps) {
  if (!date) return null;
  return (
    <GridOption
      label={formatDate(date.dateString)}
      text={String(date.day)}
      isSelected={marking?.selected === true}
      isDisabled={state === 'disabled'}
      style={styles.day}
      onPress={() => onPress?.(date)}
    />
  );
}

/** Dates have the form "2026-10-25". */
export interface DatePickerProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export function DatePicker({ value, minDate, maxDate, onChange }: DatePickerProps) {
  const [month, setMonth] = useState(getMonth(value));
  return (
    <>
      <MonthSwitcher
        month={month}
        minMonth={minDate && getMonth(minDate)}
        maxMonth={maxDate && getMonth(maxDate)}
        onChange={setMonth}
      />
      <Calendar
        theme={{ calendarBackground: 'transparent' }}
        style={styles.calendar}
        initialDate={`${month}-01`}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={MONDAY}
        hideExtraDays
        markedDates={{ [value]: { selected: true } }}
        customHeader={WeekdayRow}
        dayComponent={Day}
        onDayPress={({ dateString }) => onChange(dateString)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The weekdays and six weeks, so that the month buttons do not move between months.
  calendar: { minHeight: 7 * TOUCH_TARGET, marginBottom: space.sm },
  weekdays: { height: TOUCH_TARGET },
  weekday: { flex: 1 },
  day: { width: TOUCH_TARGET, marginVertical: -WEEK_MARGIN },
});
