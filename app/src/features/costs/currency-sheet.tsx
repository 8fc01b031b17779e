import { getLocalCurrency, searchCurrencies } from '@boat-logging/core/costs/currency-search';
import { useState } from 'react';
import { useServices } from '../../hooks/use-runtime';
import { TextField } from '../../ui/form/text-field';
import { RadioRow } from '../../ui/list-row';
import { SectionBody } from '../../ui/section';
import { Sheet } from '../../ui/sheet';

const MAX_RESULT_COUNT = 30;

interface CurrencySheetProps {
  value: string;
  onChange: (code: string) => void;
  onClose: () => void;
}

export function CurrencySheet({ value, onChange, onClose }: CurrencySheetProps) {
  const { clock } = useServices();
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [value, getLocalCurrency(clock.getTimeZone())]);
  return (
    <Sheet title="Currency" isFullHeight onClose={onClose}>
      <SectionBody>
        <TextField
          label="Search all currencies"
          placeholder="Name or code"
          hint={
            currencies.length === 0
              ? 'No currency by that name. Try its code, such as EUR.'
              : undefined
          }
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      </SectionBody>
      {currencies.slice(0, MAX_RESULT_COUNT).map(({ code, name }) => (
        <RadioRow
          key={code}
          title={code}
          subtitle={name}
          isChecked={code === value}
          onPress={() => {
            onChange(code);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
