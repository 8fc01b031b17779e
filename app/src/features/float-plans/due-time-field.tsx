import { DateTimeField } from '../../ui/form/date-time-field';
import { formatLongDuration } from '../sharing/share-labels';
import { useLocalClock } from '../sharing/use-local-clock';
import { getMaxDueTime } from './form-schemas';

interface DueTimeFieldProps {
  value: number;
  error: string | undefined;
  onChange: (dueAt: number) => void;
}

export function DueTimeField(field: DueTimeFieldProps) {
  const { now } = useLocalClock();
  const hint =
    field.value > now
      ? `${formatLongDuration(field.value - now)} from now`
      : 'This time has passed';
  return <DateTimeField {...field} label="Due" hint={hint} min={now} max={getMaxDueTime(now)} />;
}
