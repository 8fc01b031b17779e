import { formatDate } from '@boat-logging/core/format/time';
import { groupBy } from 'es-toolkit/array';
import { useCallback } from 'react';
import { SectionList } from 'react-native';
import { useGrowingQuery } from '../../hooks/use-growing-query';
import type { Account } from '../../runtime/account';
import type { LedgerTotals } from '../../store/ledger-totals';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { SectionHeader } from '../../ui/section';
import { usePullToSync } from '../sync-status/use-pull-to-sync';
import { BalancesSection } from './balances-section';
import { LedgerRow } from './ledger-row';
import { observeCosts, type Syndicate } from './queries';
import { StaleSharesBanner } from './stale-shares-banner';

const PAGE_SIZE = 40;

function NoCostsState() {
  return (
    <EmptyState
      illustration={<Icon name="cash-multiple" size={72} color="accent" />}
      title="No costs yet"
      message="Add fuel, mooring and repairs as you pay for them. On a shared boat, everyone sees who owes whom."
    />
  );
}

function useCosts(boatId: string) {
  const observeBoatCosts = useCallback(
    (account: Account, limit: number) => observeCosts(account, { boatId, limit }),
    [boatId],
  );
  return useGrowingQuery(observeBoatCosts, PAGE_SIZE);
}

interface LedgerListProps {
  /** Undefined while loading. */
  totals: LedgerTotals | undefined;
  syndicate: Syndicate;
}

export function LedgerList({ totals, syndicate }: LedgerListProps) {
  const pullToSync = usePullToSync();
  const { items: costs, loadNextPage } = useCosts(syndicate.boat.id);
  if (!costs || !totals) return <LoadingState />;

  const costsByDate = groupBy(costs, (cost) => cost.date);
  const hasSharedCosts = syndicate.members.length > 1 && costs.length > 0;
  return (
    <SectionList
      {...pullToSync}
      sections={Object.entries(costsByDate).map(([date, data]) => ({ key: date, data }))}
      renderSectionHeader={({ section }) => <SectionHeader title={formatDate(section.key)} />}
      renderItem={({ item }) => <LedgerRow cost={item} members={syndicate.members} />}
      onEndReached={loadNextPage}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ flexGrow: 1 }}
      ListHeaderComponent={
        <>
          <StaleSharesBanner syndicate={syndicate} />
          {hasSharedCosts && <BalancesSection balances={totals.balances} syndicate={syndicate} />}
        </>
      }
      ListEmptyComponent={NoCostsState}
    />
  );
}
