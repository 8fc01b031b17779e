import { isTinyTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { ConfirmButton } from '../../ui/confirm-button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { OfferBanner } from '../offers/offer-banner';
import { AddPhotoButton } from '../photos/add-photo-button';
import { NightlyEmailOffer } from '../settings/nightly-email-offer';
import { deleteTrip } from './actions';

function useDeleteTrip(tripId: string) {
  const account = useAccount();
  return useAction(async () => {
    await deleteTrip(account, tripId);
    account.services.showToast({ kind: 'success', message: 'Trip deleted' });
    navigateBack('/logbook');
  });
}

export function AuthorOffer({ trip }: { trip: Trip }) {
  const [handleDelete] = useDeleteTrip(trip.id);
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
