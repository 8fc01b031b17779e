import type { Period } from '@boat-logging/core/costs/cost';
import { DateField } from '../../ui/form/date-field';
import { FieldCell, FieldRow } from '../../ui/form/form-layout';

interface PeriodFieldsProps {
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodFields({ value, onChange }: PeriodFieldsProps) {
  return (
    <FieldRow>
      <FieldCell>
        <DateField
          label="First day"
          value={value.from}
          maxDate={value.to}
          onChange={(from) => onChange({ ...value, from })}
        />
      </FieldCell>
      <FieldCell>
        <DateField
          label="Last day"
          value={value.to}
          minDate={value.from}
          onChange={(to) => onChange({ ...value, to })}
        />
      </FieldCell>
    </FieldRow>
  );
}
