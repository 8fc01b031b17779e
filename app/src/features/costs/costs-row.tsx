import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { observeLedger, type Ledger } from './queries';

function describeLedger({ costs, balances }: Ledger, userId: string): string {
  if (costs.length === 0) return 'Fuel, mooring and maintenance';
  const ownBalances = balances.filter((balance) => balance.userId === userId);
  return ownBalances.length > 0 ? describeBalances(ownBalances) : 'You owe nothing';
}

export function CostsRow({ boat }: { boat: Boat }) {
  const { userId } = useAccount();
  const ledger = useQuery(observeLedger, boat.id);
  return (
    <ListRow
      title="Costs"
      subtitle={ledger ? describeLedger(ledger, userId) : 'Adding up…'}
      leading={<Icon name="cash-multiple" color="accent" />}
      onPress={() => router.push(`/boats/${boat.id}/costs`)}
    />
  );
}
