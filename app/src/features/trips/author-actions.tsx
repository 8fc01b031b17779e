import type { TrackPoint } from '@boat-logging/core/track/types';
import { isTinyTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import type { Synced } from '../../store/records';
import { ConfirmButton } from '../../ui/confirm-button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { CheckInOffer } from '../float-plans/check-in-offer';
import { OfferBanner } from '../offers/offer-banner';
import { AddPhotoButton } from '../photos/add-photo-button';
import { NightlyEmailOffer } from '../settings/nightly-email-offer';
import { TailOffer } from '../trip-edits/tail-offer';
import { UndoBanner } from '../trip-edits/undo-banner';
import { deleteTrip } from './actions';

function useDeleteTrip(tripId: string) {
  const account = useAccount();
  return useAction(async () => {
    await deleteTrip(account, tripId);
    account.services.showToast({ kind: 'success', message: 'Trip deleted' });
    navigateBack('/logbook');
  });
}

function RecordingOffer({ trip }: { trip: Trip }) {
  const [handleDelete] = useDeleteTrip(trip.id);
  // Both offers follow a recording, not a split or an import.
  if (trip.origin !== undefined) return null;
  if (!isTinyTrip(trip)) return <NightlyEmailOffer />;
  return (
    <OfferBanner
      offerId={`discard.${trip.id}`}
      icon="help-circle-outline"
      title="Discard this short trip?"
      message="It barely got under way. It stays in your logbook unless you discard it."
      acceptLabel="Discard"
      declineLabel="Keep"
      onAccept={handleDelete}
    />
  );
}

/** One banner at a time, the most urgent first. */
export function AuthorOffer({
  trip,
  points,
}: {
  trip: Synced<Trip>;
  points: TrackPoint[] | undefined;
}) {
  const undoBanner = <UndoBanner trip={trip} fallback={<RecordingOffer trip={trip} />} />;
  const tailOffer = <TailOffer trip={trip} points={points} fallback={undoBanner} />;
  return <CheckInOffer tripId={trip.id} fallback={tailOffer} />;
}

export function AuthorActions({ trip }: { trip: Trip }) {
  const [handleDelete] = useDeleteTrip(trip.id);
  return (
    <Column gap="md" padding="lg">
      <AddPhotoButton tripId={trip.id} label="Add photos" variant="secondary" />
      <ConfirmButton
        label="Delete trip"
        variant="destructive"
        confirmation={{
          title: 'Delete this trip?',
          message:
            'This deletes the trip, its track and its photos from every phone. It cannot be undone.',
          confirmLabel: 'Delete',
        }}
        onPress={handleDelete}
      />
    </Column>
  );
}
