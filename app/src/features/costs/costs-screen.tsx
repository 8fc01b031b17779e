import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Screen, ScreenFooter } from '../../ui/screen';
import type { BoatMember } from '../members/queries';
import { SyncBanner } from '../sync-status/sync-banner';
import { exportLedgerCsv } from './actions';
import { LedgerList } from './ledger-list';
import { SyndicateLoader } from './loaders';
import { observeLedgerTotals, type Syndicate } from './queries';

function ExportButton({ boatId, members }: { boatId: string; members: BoatMember[] }) {
  const account = useAccount();
  const [exportCsv, isExporting] = useAction(() => exportLedgerCsv(account, boatId, members));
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
  const totals = useQuery(observeLedgerTotals, boat.id);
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
          {totals && totals.entryCount > 0 && <ExportButton boatId={boat.id} members={members} />}
        </>
      }
    >
      <SyncBanner />
      <LedgerList totals={totals} syndicate={syndicate} />
      <ScreenFooter>
        <Button label="Add cost" icon="plus" onPress={() => router.push(`${boatPath}/costs/new`)} />
      </ScreenFooter>
    </Screen>
  );
}

export function CostsScreen() {
  return <SyndicateLoader render={(syndicate) => <Costs syndicate={syndicate} />} />;
}
