import { getBalanceLabel } from '@boat-logging/core/costs/cost-labels';
import { formatAmount, type Money } from '@boat-logging/core/costs/money';
import { Readout, ReadoutRow } from '../../ui/readout';

/** One row for each currency: half a row is too narrow for a large amount. */
export function OwnBalances({ balances }: { balances: Money[] }) {
  return balances.map((balance) => (
    <ReadoutRow key={balance.currency}>
      <Readout
        label={getBalanceLabel(balance)}
        value={formatAmount(balance)}
        unit={balance.currency}
        size={balances.length === 1 ? 'figureLarge' : 'figure'}
      />
    </ReadoutRow>
  ));
}
