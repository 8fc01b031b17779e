import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { HeaderButton } from '../../ui/header-button';
import { HeaderTabs } from '../../ui/header-tabs';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SyncBanner } from '../sync-status/sync-banner';
import { exportLedgerCsv } from './actions';
import { BalancesView } from './balances-view';
import { LedgerView } from './ledger-view';
import { SyndicateLoader } from './loaders';
import { OwnBalances } from './own-balances';
import { observeLedgerTotals, observeOwnBalances, type Syndicate } from './queries';
import { StaleSharesBanner } from './stale-shares-banner';

const VIEWS = ['Ledger', 'Balances'] as const;

function ExportButton({ boatId }: { boatId: string }) {
  const account = useAccount();
  const [exportCsv, isExporting] = useAction(() => exportLedgerCsv(account, boatId));
  return (
    <IconButton
      label="Export CSV"
      icon="export-variant"
      isDisabled={isExporting}
      onPress={exportCsv}
    />
  );
}

function Costs({ syndicate }: { syndicate: Syndicate }) {
  const { boat, members, activeMemberIds } = syndicate;
  const [view, setView] = useState<(typeof VIEWS)[number]>('Ledger');
  const totals = useQuery(observeLedgerTotals, boat.id);
  const ownBalances = useQuery(observeOwnBalances, boat.id);
  const boatPath = `/boats/${boat.id}`;

  // A co-owner may have just recorded the repayment that the user is about to enter.
  const { sync } = useAccount();
  useFocusEffect(useCallback(() => void sync.requestSync(), [sync]));

  const header = (
    <>
      {ownBalances && <OwnBalances balances={ownBalances} />}
      <SyncBanner />
      <StaleSharesBanner syndicate={syndicate} />
    </>
  );
  return (
    <Screen
      title={`Costs · ${boat.name}`}
      parentPath={boatPath}
      actions={
        <>
          {activeMemberIds.length > 1 && (
            <HeaderButton
              label="Shares"
              icon="chart-pie"
              onPress={() => router.push(`${boatPath}/shares`)}
            />
          )}
          {totals && totals.entryCount > 0 && <ExportButton boatId={boat.id} />}
        </>
      }
    >
      {members.length > 1 && (
        <HeaderTabs label="Costs view" options={VIEWS} value={view} onChange={setView} />
      )}
      {view === 'Balances' && totals ? (
        <BalancesView syndicate={syndicate} balances={totals.balances} header={header} />
      ) : (
        <LedgerView syndicate={syndicate} header={header} />
      )}
    </Screen>
  );
}

export function CostsScreen() {
  return <SyndicateLoader render={(syndicate) => <Costs syndicate={syndicate} />} />;
}
