import type { BoatType } from '@boat-logging/core/boats/boat';
import { formatDuration } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import { getEngineTime } from '@boat-logging/core/reports/engine-time';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useUser } from '../../hooks/use-account';
import { Readout, ReadoutRow } from '../../ui/readout';

export function TripFigures({ trip, boatType }: { trip: Trip; boatType: BoatType }) {
  const { units } = useUser();
  const { engineMs, isEstimate } = getEngineTime(trip, boatType);
  const distanceReadout = <Readout label="Distance" {...formatDistance(trip.distanceNm, units)} />;
  if (trip.hasTimes === false) {
    return (
      <ReadoutRow>
        {distanceReadout}
        {!isEstimate && <Readout label="Engine" value={formatDuration(engineMs)} />}
      </ReadoutRow>
    );
  }
  return (
    <>
      <ReadoutRow>
        {distanceReadout}
        <Readout label="Duration" value={formatDuration(trip.endedAt - trip.startedAt)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Average speed" {...formatSpeed(trip.avgSogKn, units)} />
        <Readout label="Top speed" {...formatSpeed(trip.maxSogKn, units)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Under way" size="figureSmall" value={formatDuration(trip.movingMs)} />
        <Readout
          label={isEstimate ? 'Engine, estimated' : 'Engine'}
          size="figureSmall"
          value={formatDuration(engineMs)}
        />
      </ReadoutRow>
    </>
  );
}
