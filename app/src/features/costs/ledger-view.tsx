import { formatMonth } from '@boat-logging/core/format/time';
import { groupBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { SectionList } from 'react-native';
import { useGrowingQuery } from '../../hooks/use-growing-query';
import type { Account } from '../../runtime/account';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { ScreenFooter } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { usePullToSync } from '../sync-status/use-pull-to-sync';
import { LedgerRow } from './ledger-row';
import { observeCosts, type Syndicate } from './queries';

const PAGE_SIZE = 40;

function NoCostsState() {
  return (
    <EmptyState
      icon="cash-multiple"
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

export function LedgerView({ syndicate, header }: { syndicate: Syndicate; header: ReactElement }) {
  const { boat, members } = syndicate;
  const pullToSync = usePullToSync();
  const { items: costs, loadNextPage } = useCosts(boat.id);
  const costsByMonth = groupBy(costs ?? [], ({ date }) => date.slice(0, 'yyyy-MM'.length));
  return (
    <>
      <SectionList
        {...pullToSync}
        sections={Object.entries(costsByMonth).map(([month, data]) => ({ key: month, data }))}
        renderSectionHeader={({ section }) => <SectionHeader title={formatMonth(section.key)} />}
        renderItem={({ item }) => <LedgerRow cost={item} members={members} />}
        onEndReached={loadNextPage}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ flexGrow: 1 }}
        ListHeaderComponent={header}
        ListEmptyComponent={costs ? NoCostsState : LoadingState}
      />
      <ScreenFooter>
        <Button
          label="Add cost"
          icon="plus"
          onPress={() => router.push(`/boats/${boat.id}/costs/new`)}
        />
      </ScreenFooter>
    </>
  );
}
