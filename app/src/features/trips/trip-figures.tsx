import { formatDuration } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useUser } from '../../hooks/use-account';
import { Readout, ReadoutRow } from '../../ui/readout';

export function TripFigures({ trip }: { trip: Trip }) {
  const { units } = useUser();
  return (
    <>
      <ReadoutRow>
        <Readout label="Distance" {...formatDistance(trip.distanceNm, units)} />
        <Readout label="Duration" value={formatDuration(trip.endedAt - trip.startedAt)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Average speed" {...formatSpeed(trip.avgSogKn, units)} />
        <Readout label="Top speed" {...formatSpeed(trip.maxSogKn, units)} />
      </ReadoutRow>
    </>
  );
}
