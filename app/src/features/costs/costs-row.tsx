import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import { formatCount } from '@boat-logging/core/format/count';
import { router } from 'expo-router';
import { useQuery } from '../../hooks/use-observable';
import { ListRow } from '../../ui/list-row';
import { observeMembers } from '../members/queries';
import { observeLedgerTotals, observeOwnBalances } from './queries';

function useLedgerSummary(boatId: string): string {
  const totals = useQuery(observeLedgerTotals, boatId);
  const ownBalances = useQuery(observeOwnBalances, boatId);
  const members = useQuery(observeMembers, boatId);
  if (!totals || !ownBalances || !members) return 'Adding up…';
  if (totals.entryCount === 0) return 'Fuel, mooring and maintenance';
  if (ownBalances.length > 0) return describeBalances(ownBalances);
  return members.length > 1 ? 'You are settled up' : formatCount(totals.spendingCount, 'cost');
}

export function CostsRow({ boat }: { boat: Boat }) {
  const summary = useLedgerSummary(boat.id);
  return (
    <ListRow
      title="Costs"
      subtitle={summary}
      icon="cash-multiple"
      onPress={() => router.push(`/boats/${boat.id}/costs`)}
    />
  );
}
