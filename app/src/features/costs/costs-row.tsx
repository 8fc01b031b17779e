import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import type { LedgerTotals } from '../../store/ledger-totals';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { observeLedgerTotals } from './queries';

function describeLedger({ entryCount, balances }: LedgerTotals, userId: string): string {
  if (entryCount === 0) return 'Fuel, mooring and maintenance';
  const ownBalances = balances.filter((balance) => balance.userId === userId);
  return ownBalances.length > 0 ? describeBalances(ownBalances) : 'You owe nothing';
}

export function CostsRow({ boat }: { boat: Boat }) {
  const { userId } = useAccount();
  const totals = useQuery(observeLedgerTotals, boat.id);
  return (
    <ListRow
      title="Costs"
      subtitle={totals ? describeLedger(totals, userId) : 'Adding up…'}
      leading={<Icon name="cash-multiple" color="accent" />}
      onPress={() => router.push(`/boats/${boat.id}/costs`)}
    />
  );
}
