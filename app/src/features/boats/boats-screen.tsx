import { router } from 'expo-router';
import { FlatList } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { LoadingState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { BalanceRow } from '../costs/balance-row';
import { FormerBalances } from '../costs/former-balances';
import { ReceivedInvitations } from '../members/received-invitations';
import { UnsentInvitationBanners } from '../members/unsent-invitation-banners';
import { SyncBanner } from '../sync-status/sync-banner';
import { usePullToSync } from '../sync-status/use-pull-to-sync';
import { BoatRow } from './boat-row';
import { NoBoatsState } from './no-boats-state';
import { observeBoats } from './queries';

const openAddBoat = () => router.push('/boats/new');

export function BoatsScreen() {
  const boats = useQuery(observeBoats);
  const pullToSync = usePullToSync();
  return (
    <Screen
      title="Boats"
      actions={<IconButton label="Add boat" icon="plus" onPress={openAddBoat} />}
    >
      <SyncBanner />
      <FlatList
        {...pullToSync}
        data={boats}
        renderItem={({ item }) => (
          <>
            <BoatRow boat={item} onPress={() => router.push(`/boats/${item.id}`)} />
            <BalanceRow boatId={item.id} />
            <UnsentInvitationBanners boat={item} />
          </>
        )}
        contentContainerStyle={{ flexGrow: 1 }}
        // Taps in an invitation's code sheet pass through this list.
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<ReceivedInvitations />}
        ListEmptyComponent={boats ? NoBoatsState : LoadingState}
        ListFooterComponent={<FormerBalances />}
      />
    </Screen>
  );
}
