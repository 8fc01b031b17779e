import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../button';
import { Column, Row } from '../layout';
import { Sheet } from '../sheet';
import { Field, type FieldProps } from './field';
import { GridOption } from './grid-option';
import { PickerField } from './picker-field';

const COLUMN_COUNT = 6;

const formatTwoDigits = (value: number) => String(value).padStart(2, '0');
const HOURS = range(24).map(formatTwoDigits);
const MINUTES = range(0, 60, 10).map(formatTwoDigits);

interface OptionGridProps {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
}

function OptionGrid({ label, options, value, onChange }: OptionGridProps) {
  return (
    <Field label={label}>
      <Column role="radiogroup" aria-label={label}>
        {chunk(options, COLUMN_COUNT).map((rowOptions) => (
          <Row key={rowOptions[0]}>
            {rowOptions.map((option) => (
              <GridOption
                key={option}
                label={`${label} ${option}`}
                text={option}
                isSelected={option === value}
                style={{ flex: 1 }}
                onPress={() => onChange(option)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Field>
  );
}

interface TimeFieldProps extends FieldProps {
  /** "14:05". */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...field }: TimeFieldProps) {
  const sheet = useDisclosure();
  const [hour = '00', minute = '00'] = value.split(':');
  return (
    <>
      <PickerField {...field} icon="clock-outline" value={value} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={`${field.label} ${value}`} onClose={sheet.close}>
          <Column gap="lg" padding="lg">
            <OptionGrid
              label="Hour"
              options={HOURS}
              value={hour}
              onChange={(newHour) => onChange(`${newHour}:${minute}`)}
            />
            <OptionGrid
              label="Minute"
              options={MINUTES}
              value={minute}
              onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
            />
            <Button label="Done" onPress={sheet.close} />
          </Column>
        </Sheet>
      )}
    </>
  );
}
