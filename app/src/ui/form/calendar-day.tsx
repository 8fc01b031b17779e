import { formatDate } from '@boat-logging/core/format/time';
import type { DateData } from 'react-native-calendars';
import { TOUCH_TARGET } from '../theme';
import { GridOption } from './grid-option';

/** The margin that the calendar puts above and below each week. */
const WEEK_MARGIN = 7;

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date: DateData) => void;
}

/** Replaces the calendar's own day, whose touch target is 32 points. */
export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps) {
  if (!date) return null;
  return (
    <GridOption
      label={formatDate(date.dateString)}
      text={String(date.day)}
      isSelected={marking?.selected === true}
      isDisabled={state === 'disabled'}
      style={{ width: TOUCH_TARGET, marginVertical: -WEEK_MARGIN }}
      onPress={() => onPress?.(date)}
    />
  );
}
