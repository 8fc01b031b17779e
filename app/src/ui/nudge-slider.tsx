import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';

/** Finer than a thumb can aim. The library allocates an array of its steps on every render. */
const MAX_STEP_COUNT = 500;
const THUMB_SIZE = 28;

export interface NudgeSliderProps {
  label: string;
  value: number;
  valueText: string;
  /** The slider spans the integers from 0 to `max`. */
  max: number;
  /** The part of that span which can be chosen, inclusive. */
  limits: { lower: number; upper: number };
  /** The side of the thumb whose track has the accent colour. */
  highlightedSide?: 'lower' | 'upper';
  getNudgedValue: (direction: -1 | 1) => number;
  onChange: (value: number) => void;
}

/** A slider between two buttons, for fine adjustment, wet screens and screen readers. */
export function NudgeSlider({
  label,
  value,
  valueText,
  max,
  limits,
  highlightedSide,
  getNudgedValue,
  onChange,
}: NudgeSliderProps) {
  const colors = useColors();
  const stepCount = Math.min(max, MAX_STEP_COUNT);
  const stepSize = max / stepCount;
  const changeValue = (nextValue: number) => onChange(clamp(nextValue, limits.lower, limits.upper));
  const buttonStyle = [styles.button, { borderColor: colors.controlBorder }];
  return (
    <Column gap="xs">
      <Row isWrapping style={styles.heading}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text aria-live="polite" variant="figureSmall">
          {valueText}
        </Text>
      </Row>
      <Row gap="sm">
        <View style={buttonStyle}>
          <IconButton
            label={`${label} earlier`}
            icon="chevron-left"
            color="accent"
            isDisabled={value <= limits.lower}
            onPress={() => changeValue(getNudgedValue(-1))}
          />
        </View>
        <Slider
          accessibilityLabel={`${label}: ${valueText}`}
          aria-valuemin={0}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          value={Math.round(value / stepSize)}
          maximumValue={stepCount}
          lowerLimit={Math.floor(limits.lower / stepSize)}
          upperLimit={Math.ceil(limits.upper / stepSize)}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          onValueChange={(step) => changeValue(Math.round(step * stepSize))}
          minimumTrackTintColor={highlightedSide === 'lower' ? colors.accent : colors.controlBorder}
          maximumTrackTintColor={highlightedSide === 'upper' ? colors.accent : colors.controlBorder}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <View style={buttonStyle}>
          <IconButton
            label={`${label} later`}
            icon="chevron-right"
            color="accent"
            isDisabled={value >= limits.upper}
            onPress={() => changeValue(getNudgedValue(1))}
          />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', columnGap: space.md },
  button: { borderWidth: 1, borderRadius: radius.control },
  slider: { flex: 1, height: TOUCH_TARGET },
});
