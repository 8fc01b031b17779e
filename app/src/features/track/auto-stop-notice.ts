import type { FinishEffect } from '@boat-logging/core/track/recorder';
import type { Trip } from '@boat-logging/core/trips/trip';
import type { LocalNotification } from '../../services/notifications';
import { defineLocalValue } from '../../store/local-value';

const TITLE = 'Trip ended by Auto-Stop';

/** Also announced in the app, because the system notification may be disallowed or missed. */
export const autoStoppedTripId = defineLocalValue<string | null>('autoStoppedTripId', null);

export function createAutoStopNotification(
  { cause }: FinishEffect,
  trip: Trip | null,
): LocalNotification {
  if (!trip) {
    return {
      title: TITLE,
      body: 'There was no GPS signal, so nothing was recorded. Any photos and notes go into your next trip.',
      path: '/',
    };
  }
  const reason = cause === 'noFixes' ? 'The GPS signal was lost.' : 'Your boat stopped moving.';
  return {
    title: TITLE,
    body: `${reason} The trip is in your logbook.`,
    path: `/trips/${trip.id}`,
  };
}
