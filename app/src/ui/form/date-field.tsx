import { formatDate } from '@boat-logging/core/format/time';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Sheet } from '../sheet';
import { DatePicker, type DatePickerProps } from './date-picker';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

export function DateField({
  value,
  minDate,
  maxDate,
  onChange,
  ...field
}: FieldProps & DatePickerProps) {
  const sheet = useDisclosure();

  function handleChange(date: string) {
    sheet.close();
    onChange(date);
  }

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
          <DatePicker value={value} minDate={minDate} maxDate={maxDate} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
}
