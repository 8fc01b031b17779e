import { getBalanceLabel } from '@boat-logging/core/costs/cost-labels';
import { formatAmount, type Money } from '@boat-logging/core/costs/money';
import { chunk } from 'es-toolkit/array';
import { Readout, ReadoutRow } from '../../ui/readout';

const READOUTS_PER_ROW = 2;

export function OwnBalances({ balances }: { balances: Money[] }) {
  return chunk(balances, READOUTS_PER_ROW).map((row, index) => (
    <ReadoutRow key={index}>
      {row.map((balance) => (
        <Readout
          key={balance.currency}
          label={getBalanceLabel(balance)}
          value={formatAmount(balance)}
          unit={balance.currency}
          size={balances.length === 1 ? 'figureLarge' : 'figure'}
        />
      ))}
    </ReadoutRow>
  ));
}
