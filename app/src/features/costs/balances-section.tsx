import type { Balance } from '@boat-logging/core/costs/balances';
import { getBalanceLabel } from '@boat-logging/core/costs/cost-labels';
import { formatAmount } from '@boat-logging/core/costs/money';
import { getSettlements } from '@boat-logging/core/costs/settlements';
import { chunk, sortBy } from 'es-toolkit/array';
import { useAccount } from '../../hooks/use-account';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Readout, ReadoutRow } from '../../ui/readout';
import { Section } from '../../ui/section';
import type { Syndicate } from './queries';
import { RecordRepaymentRow } from './record-repayment-row';
import { SettlementRow } from './settlement-row';

const READOUTS_PER_ROW = 2;

function OwnBalances({ balances }: { balances: Balance[] }) {
  const { userId } = useAccount();
  const ownBalances = balances.filter((balance) => balance.userId === userId);
  return chunk(ownBalances, READOUTS_PER_ROW).map((row, index) => (
    <ReadoutRow key={index}>
      {row.map((balance) => (
        <Readout
          key={balance.currency}
          label={getBalanceLabel(balance)}
          value={formatAmount(balance)}
          unit={balance.currency}
          size={ownBalances.length === 1 ? 'figureLarge' : 'figure'}
        />
      ))}
    </ReadoutRow>
  ));
}

export function BalancesSection({
  balances,
  syndicate,
}: {
  balances: Balance[];
  syndicate: Syndicate;
}) {
  const settlements = sortBy(getSettlements(balances), [
    'currency',
    ({ payerId }) => syndicate.members.findIndex(({ userId }) => userId === payerId),
  ]);
  return (
    <>
      <OwnBalances balances={balances} />
      <Section title="Balances">
        {settlements.map((settlement) => (
          <SettlementRow
            key={`${settlement.currency} ${settlement.payerId} ${settlement.recipientId}`}
            settlement={settlement}
            syndicate={syndicate}
          />
        ))}
        {balances.length === 0 && (
          <ListRow
            title="All settled up"
            leading={<Icon name="check-circle-outline" color="accent" />}
          />
        )}
        <RecordRepaymentRow syndicate={syndicate} />
      </Section>
    </>
  );
}
