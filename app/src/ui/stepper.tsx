import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';
import { radius, useColors } from './theme';

interface StepperProps {
  label: string;
  value: number;
  unit: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, unit, min, max, step, onChange }: StepperProps) {
  const colors = useColors();
  return (
    <Row
      role="group"
      aria-label={label}
      style={{ borderWidth: 1, borderColor: colors.controlBorder, borderRadius: radius.control }}
    >
      <IconButton
        label={`Decrease ${label}`}
        icon="minus"
        color="accent"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text aria-live="polite" variant="figureSmall" isCentered style={{ minWidth: 64 }}>
        {`${value} ${unit}`.trim()}
      </Text>
      <IconButton
        label={`Increase ${label}`}
        icon="plus"
        color="accent"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
