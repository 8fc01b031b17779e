import { formatAmount } from '@boat-logging/core/costs/money';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Field } from '../../ui/form/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { maxFontScales, radius, space, typography, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CurrencySheet } from './currency-sheet';

function CurrencyButton({ value, onChange }: { value: string; onChange: (code: string) => void }) {
  const colors = useColors();
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        label={`Currency: ${value}`}
        onPress={() => {
          Keyboard.dismiss();
          sheet.open();
        }}
        style={[styles.currencyButton, { borderColor: colors.border }]}
      >
        <Text variant="heading" color="accent">
          {value}
        </Text>
        <Icon name="chevron-down" color="accent" />
      </Touchable>
      {sheet.isOpen && <CurrencySheet value={value} onChange={onChange} onClose={sheet.close} />}
    </>
  );
}

interface AmountFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  currencyName: FieldPathByValue<Values, string>;
}

export function AmountField<Values extends FieldValues>({
  control,
  name,
  currencyName,
}: AmountFieldProps<Values>) {
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  // Whether an amount is valid depends on its currency.
  const { field: currency } = useController({ control, name: currencyName, rules: { deps: name } });
  const borderColor = error ? colors.alert : colors.controlBorder;
  return (
    <Field label="Amount" error={error?.message}>
      <Row style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          ref={ref}
          aria-label="Amount"
          inputMode="decimal"
          autoFocus={value === ''}
          placeholder={formatAmount({ amount: '0', currency: currency.value })}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={maxFontScales.figure}
          value={value}
          onChangeText={onChange}
          style={[styles.input, { color: colors.text }]}
        />
        <CurrencyButton value={currency.value} onChange={currency.onChange} />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.control },
  input: {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    fontFamily: typography.figure.fontFamily,
    fontSize: typography.figure.fontSize,
  },
  currencyButton: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderLeftWidth: 1,
  },
});
