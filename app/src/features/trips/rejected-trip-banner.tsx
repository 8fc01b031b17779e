import type { Trip } from '@boat-logging/core/trips/trip';
import { router } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useQuery } from '../../hooks/use-observable';
import type { Synced } from '../../store/records';
import { Banner } from '../../ui/banner';
import { BoatSheet } from '../boats/boat-sheet';
import { observeBoat } from '../boats/queries';
import { moveTrip } from '../trip-edits/actions';

const NO_BOAT_MESSAGE = 'You are no longer a co-owner of its boat, or the boat was deleted.';

export function RejectedTripBanner({ trip }: { trip: Synced<Trip> }) {
  const account = useAccount();
  const boat = useQuery(observeBoat, trip.boatId);
  const sheet = useDisclosure();
  const [handleMove] = useAction(async (boatId: string) => {
    // A trip that had synced to its former boat moves under a new id.
    router.setParams({ id: await moveTrip(account, trip.id, boatId) });
    account.services.showToast({ kind: 'success', message: 'Trip moved' });
  });
  if (boat === undefined) return null;

  const reason = boat ? `${trip.syncError ?? 'Not allowed'}.` : NO_BOAT_MESSAGE;
  return (
    <>
      <Banner
        isAlert
        icon="cloud-off-outline"
        title="This trip can't sync"
        message={`${reason} The trip stays on this phone.`}
        actions={[{ label: 'Move to another boat', onPress: sheet.open }]}
      />
      {sheet.isOpen && (
        <BoatSheet title="Move to which boat?" onSelect={handleMove} onClose={sheet.close} />
      )}
    </>
  );
}
