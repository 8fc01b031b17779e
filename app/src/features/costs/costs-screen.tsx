import type { Cost } from '@boat-logging/core/costs/cost';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScreenFooter } from '../../ui/screen';
import type { BoatMember } from '../members/queries';
import { SyncBanner } from '../sync-status/sync-banner';
import { exportLedgerCsv } from './actions';
import { LedgerList } from './ledger-list';
import { SyndicateLoader } from './loaders';
import { observeLedger, type Syndicate } from './queries';

function ExportButton({ costs, members }: { costs: Cost[]; members: BoatMember[] }) {
  const account = useAccount();
  const [exportCsv, isExporting] = useAction(() => exportLedgerCsv(account, costs, members));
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
  const ledger = useQuery(observeLedger, boat.id);
  const boatPath = `/boats/${boat.id}`;

  // A co-owner may have just recorded the repayment that the user is about to enter.
  const { sync } = useAccount();
  useFocusEffect(useCallback(() => void sync.requestSync(), [sync]));

  return (
    <Screen
      title={`Costs · ${boat.name}`}
      parentPath={boatPath}
      actions={
        <>
          {activeMemberIds.length > 1 && (
            <IconButton
              label="Shares"
              icon="percent-outline"
              onPress={() => router.push(`${boatPath}/shares`)}
            />
          )}
          {ledger && ledger.costs.length > 0 && (
            <ExportButton costs={ledger.costs} members={members} />
          )}
        </>
      }
    >
      <SyncBanner />
      {ledger ? <LedgerList ledger={ledger} syndicate={syndicate} /> : <LoadingState />}
      <ScreenFooter>
        <Button label="Add cost" icon="plus" onPress={() => router.push(`${boatPath}/costs/new`)} />
      </ScreenFooter>
    </Screen>
  );
}

export function CostsScreen() {
  return <SyndicateLoader render={(syndicate) => <Costs syndicate={syndicate} />} />;
}
