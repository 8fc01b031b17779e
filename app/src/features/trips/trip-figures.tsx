import { formatDuration } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import { getEngineTime } from '@boat-logging/core/reports/engine-time';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useUser } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { Readout, ReadoutRow } from '../../ui/readout';
import { observeBoat } from '../boats/queries';

export function MainFigures({ trip }: { trip: Trip }) {
  const { units } = useUser();
  return (
    <ReadoutRow>
      <Readout label="Distance" {...formatDistance(trip.distanceNm, units)} />
      {trip.hasTimes !== false && (
        <Readout label="Duration" value={formatDuration(trip.endedAt - trip.startedAt)} />
      )}
    </ReadoutRow>
  );
}

export function DetailedFigures({ trip }: { trip: Trip }) {
  const { units } = useUser();
  const boatType = useQuery(observeBoat, trip.boatId)?.type ?? 'other';
  const { engineMs, isEstimate } = getEngineTime(trip, boatType);
  const engineReadout = (
    <Readout
      label={isEstimate ? 'Engine, estimated' : 'Engine'}
      size="figureSmall"
      value={formatDuration(engineMs)}
    />
  );
  if (trip.hasTimes === false) return !isEstimate && <ReadoutRow>{engineReadout}</ReadoutRow>;
  return (
    <>
      <ReadoutRow>
        <Readout label="Average speed" size="figureSmall" {...formatSpeed(trip.avgSogKn, units)} />
        <Readout label="Top speed" size="figureSmall" {...formatSpeed(trip.maxSogKn, units)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Under way" size="figureSmall" value={formatDuration(trip.movingMs)} />
        {engineReadout}
      </ReadoutRow>
    </>
  );
}
