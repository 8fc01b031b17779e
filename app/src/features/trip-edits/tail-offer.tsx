import type { TrackPoint } from '@boat-logging/core/track/types';
import { findImplausibleTail } from '@boat-logging/core/trips/implausible-tail';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripTime } from '@boat-logging/core/trips/trip-labels';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useQuery } from '../../hooks/use-observable';
import type { Synced } from '../../store/records';
import { observeBoat } from '../boats/queries';
import { OfferBanner } from '../offers/offer-banner';

interface TailOfferProps {
  trip: Synced<Trip>;
  points: TrackPoint[] | undefined;
  /** Shown instead when the trip has no such tail, or the user has declined the offer. */
  fallback: ReactNode;
}

/** Offers to trim an end of the trip that is too fast for its boat. */
export function TailOffer({ trip, points, fallback }: TailOfferProps) {
  const boatType = useQuery(observeBoat, trip.boatId)?.type;
  const tailStartedAt = useMemo(
    () => (points && boatType ? findImplausibleTail(points, boatType) : null),
    [points, boatType],
  );
  const canOfferTrim = trip.hasTimes !== false && trip.syncState !== 'rejected';
  if (tailStartedAt === null || !canOfferTrim) return fallback;
  return (
    <OfferBanner
      offerId={`tail.${trip.id}`}
      fallback={fallback}
      icon="car-outline"
      title="Trim the drive home?"
      message={`After ${formatTripTime(tailStartedAt, trip)} the track is too fast for this boat.`}
      acceptLabel="Review trim"
      declineLabel="Keep it all"
      onAccept={() => router.push(`/trips/${trip.id}/trim?suggestedEnd=${tailStartedAt}`)}
    />
  );
}
