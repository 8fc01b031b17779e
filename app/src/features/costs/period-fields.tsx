import type { Period } from '@boat-logging/core/costs/cost';
import { DateField } from '../../ui/form/date-field';

export function PeriodFields({
  value,
  onChange,
}: {
  value: Period;
  onChange: (period: Period) => void;
}) {
  return (
    <>
      <DateField
        label="Hours logged from"
        value={value.from}
        maxDate={value.to}
        onChange={(from) => onChange({ ...value, from })}
      />
      <DateField
        label="Up to and including"
        value={value.to}
        minDate={value.from}
        onChange={(to) => onChange({ ...value, to })}
      />
    </>
  );
}
