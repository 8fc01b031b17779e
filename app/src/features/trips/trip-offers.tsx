import type { TrackPoint } from '@boat-logging/core/track/types';
import { isTinyTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { Synced } from '../../store/records';
import { CheckInOffer } from '../float-plans/check-in-offer';
import { OfferBanner } from '../offers/offer-banner';
import { NightlyEmailOffer } from '../settings/nightly-email-offer';
import { TailOffer } from '../trip-edits/tail-offer';
import { UndoBanner } from '../trip-edits/undo-banner';
import { useDeleteTrip } from './use-delete-trip';

/** False for the result of a split or an import. */
const isRecordedTrip = (trip: Trip) => trip.origin === undefined;

function DiscardOffer({ trip }: { trip: Trip }) {
  const handleDelete = useDeleteTrip(trip.id);
  if (!isRecordedTrip(trip) || !isTinyTrip(trip)) return null;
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

/** A question about this trip: one at a time, the most urgent first. */
export function TripOffer({
  trip,
  points,
}: {
  trip: Synced<Trip>;
  points: TrackPoint[] | undefined;
}) {
  const undoBanner = <UndoBanner trip={trip} fallback={<DiscardOffer trip={trip} />} />;
  const tailOffer = <TailOffer trip={trip} points={points} fallback={undoBanner} />;
  return <CheckInOffer tripId={trip.id} fallback={tailOffer} />;
}

export function EmailOffer({ trip }: { trip: Trip }) {
  return isRecordedTrip(trip) && !isTinyTrip(trip) && <NightlyEmailOffer />;
}
