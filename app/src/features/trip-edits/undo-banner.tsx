import type { Trip } from '@boat-logging/core/trips/trip';
import type { ReactNode } from 'react';
import { OfferBanner } from '../offers/offer-banner';
import { useUndo } from './use-undo';

const EDIT_TEXTS = {
  trim: { title: 'Trip trimmed', message: 'Its figures count only the part you kept.' },
  split: { title: 'Trip split in two', message: 'The other part is in your logbook.' },
  merge: { title: 'Trips merged', message: 'Both are now in this one log.' },
  move: { title: 'Trip moved', message: 'It now counts towards this boat.' },
};

/** Shows `fallback` when the trip has no edit to undo. */
export function UndoBanner({ trip, fallback }: { trip: Trip; fallback: ReactNode }) {
  const undo = useUndo(trip.id);
  if (!undo) return fallback;
  // Every edit changes one of these values, so a dismissal does not hide the next edit's banner.
  const offerId = ['undo', trip.id, trip.boatId, trip.startedAt, trip.endedAt].join('.');
  return (
    <OfferBanner
      {...EDIT_TEXTS[undo.kind]}
      offerId={offerId}
      icon="check-circle-outline"
      acceptLabel={undo.label}
      declineLabel="Done"
      onAccept={undo.onPress}
    />
  );
}
