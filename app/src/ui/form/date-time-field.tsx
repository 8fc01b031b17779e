import { formatTime } from '@boat-logging/core/format/time';
import { parseLocalTime } from '@boat-logging/core/time/local-time';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { useServices } from '../../hooks/use-runtime';
import { Column } from '../layout';
import { DateField } from './date-field';
import { FieldMessage, type FieldProps } from './field';
import { FieldCell, FieldRow } from './form-layout';
import { TimeField } from './time-field';

interface DateTimeFieldProps extends FieldProps {
  value: number;
  /** These limit the calendar's days only; the form validates the time. */
  min: number;
  max: number;
  onChange: (value: number) => void;
}

/** Edits a time as a date and a time of day in the phone's time zone. */
export function DateTimeField({
  label,
  value,
  min,
  max,
  onChange,
  ...message
}: DateTimeFieldProps) {
  const timeZone = useServices().clock.getTimeZone();
  const date = getLocalDate(value, timeZone);
  const time = formatTime(value, timeZone);
  return (
    <Column gap="xs">
      <FieldRow>
        <FieldCell>
          <DateField
            label={`${label} date`}
            value={date}
            minDate={getLocalDate(min, timeZone)}
            maxDate={getLocalDate(max, timeZone)}
            onChange={(newDate) => onChange(parseLocalTime(newDate, time, timeZone))}
          />
        </FieldCell>
        <FieldCell>
          <TimeField
            label={`${label} time`}
            value={time}
            onChange={(newTime) => onChange(parseLocalTime(date, newTime, timeZone))}
          />
        </FieldCell>
      </FieldRow>
      <FieldMessage {...message} />
    </Column>
  );
}
