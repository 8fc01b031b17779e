import { formatAmount } from '@boat-logging/core/costs/money';
import type { Ref } from 'react';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Field } from '../../ui/form/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, typography, useColors } from '../../ui/theme';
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

interface AmountFieldProps {
  ref: Ref<TextInput>;
  value: string;
  currency: string;
  error: string | undefined;
  onChange: (text: string) => void;
  /** Without it, the currency is fixed. */
  onCurrencyChange?: (code: string) => void;
}

export function AmountField({
  ref,
  value,
  currency,
  error,
  onChange,
  onCurrencyChange,
}: AmountFieldProps) {
  const colors = useColors();
  const borderColor = error === undefined ? colors.controlBorder : colors.alert;
  return (
    <Field label="Amount" error={error}>
      <Row style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          ref={ref}
          aria-label="Amount"
          inputMode="decimal"
          autoFocus={value === ''}
          placeholder={formatAmount({ amount: '0', currency })}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={1.3}
          value={value}
          onChangeText={onChange}
          style={[styles.input, { color: colors.text }]}
        />
        {onCurrencyChange ? (
          <CurrencyButton value={currency} onChange={onCurrencyChange} />
        ) : (
          <Text variant="heading" color="textMuted" style={styles.currencyText}>
            {currency}
          </Text>
        )}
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
  currencyText: { paddingHorizontal: space.lg },
});
