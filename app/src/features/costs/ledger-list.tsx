import { formatDate } from '@boat-logging/core/format/time';
import { groupBy } from 'es-toolkit/array';
import { useState } from 'react';
import { SectionList } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { SectionHeader } from '../../ui/section';
import { usePullToSync } from '../sync-status/use-pull-to-sync';
import { BalancesSection } from './balances-section';
import { LedgerRow } from './ledger-row';
import type { Ledger, Syndicate } from './queries';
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

export function LedgerList({ ledger, syndicate }: { ledger: Ledger; syndicate: Syndicate }) {
  const pullToSync = usePullToSync();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const costsByDate = groupBy(ledger.costs.slice(0, limit), (cost) => cost.date);
  const hasSharedCosts = syndicate.members.length > 1 && ledger.costs.length > 0;
  return (
    <SectionList
      {...pullToSync}
      sections={Object.entries(costsByDate).map(([date, data]) => ({ key: date, data }))}
      renderSectionHeader={({ section }) => <SectionHeader title={formatDate(section.key)} />}
      renderItem={({ item }) => <LedgerRow cost={item} members={syndicate.members} />}
      onEndReached={() => setLimit(Math.min(limit, ledger.costs.length) + PAGE_SIZE)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={{ flexGrow: 1 }}
      ListHeaderComponent={
        <>
          <StaleSharesBanner syndicate={syndicate} />
          {hasSharedCosts && <BalancesSection balances={ledger.balances} syndicate={syndicate} />}
        </>
      }
      ListEmptyComponent={NoCostsState}
    />
  );
}
