import { decodeOutline } from '@boat-logging/core/track/outline';
import { getRecorderReadout } from '@boat-logging/core/track/recorder';
import { useEffect, useMemo } from 'react';
import { of } from 'rxjs';
import { useQuery } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import type { Account } from '../../runtime/account';
import { observeBoat } from '../boats/queries';
import { createBoatMarker, createEndpointMarkers } from '../maps/markers';
import { observeTrip } from '../trips/queries';
import { CurrentWeather } from '../weather/current-weather';
import type { ActiveTrip } from './active-trip';
import { BoatTitle } from './boat-title';
import { LiveReadouts } from './live-readouts';
import { RecordingButtons } from './recording-buttons';
import { TrackLayout } from './track-layout';
import { TrackNotices } from './track-notices';

/** The boat can be deleted on another phone while this one records. */
const DELETED_BOAT = { name: 'Your trip', type: 'other' } as const;

function observeMergeTarget(account: Account, tripId: string | null) {
  return tripId === null ? of(null) : observeTrip(account, tripId);
}

function createMarkers({ state, segments, startedAt }: ActiveTrip) {
  const { lastFix, cogDeg } = getRecorderReadout(state, startedAt);
  const departureMarkers = createEndpointMarkers(segments, 'Departure');
  return lastFix ? [...departureMarkers, createBoatMarker(lastFix, cogDeg)] : departureMarkers;
}

export function RecordingView({ trip }: { trip: ActiveTrip }) {
  const services = useServices();
  const boat = useQuery(observeBoat, trip.boatId);
  const mergeTarget = useQuery(observeMergeTarget, trip.mergeTargetId);
  const segments = useMemo(
    () => (mergeTarget ? decodeOutline(mergeTarget.outline).concat(trip.segments) : trip.segments),
    [mergeTarget, trip.segments],
  );
  const markers = useMemo(() => createMarkers({ ...trip, segments }), [trip, segments]);
  useEffect(() => services.acquireWakeLock(), [services]);

  return (
    <TrackLayout
      title={boat !== undefined && <BoatTitle boat={boat ?? DELETED_BOAT} />}
      notices={<TrackNotices trip={trip} />}
      segments={segments}
      markers={markers}
    >
      <LiveReadouts trip={trip} mergeTarget={mergeTarget} />
      {!trip.isUnansweredLeg && <CurrentWeather />}
      <RecordingButtons trip={trip} />
    </TrackLayout>
  );
}
