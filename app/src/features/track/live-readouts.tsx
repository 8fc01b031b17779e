import { formatBearing } from '@boat-logging/core/format/coordinates';
import { formatElapsed } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { getRecorderReadout } from '@boat-logging/core/track/recorder';
import type { Trip } from '@boat-logging/core/trips/trip';
import { useWindowDimensions } from 'react-native';
import { useUser } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { NO_VALUE, Readout, ReadoutRow } from '../../ui/readout';
import type { ActiveTrip } from './active-trip';
import { RecordingStatus } from './recording-status';

/** Below this window height, course and elapsed time shrink to leave room for the map. */
const TALL_SCREEN_HEIGHT = 700;

interface LiveReadoutsProps {
  trip: ActiveTrip;
  /** The earlier trip that `trip` has been added to. */
  mergeTarget?: Trip | null;
}

export function LiveReadouts({ trip, mergeTarget }: LiveReadoutsProps) {
  const { units } = useUser();
  const now = useNow(SECOND_MS);
  const secondarySize =
    useWindowDimensions().height < TALL_SCREEN_HEIGHT ? 'figureSmall' : 'figure';
  const readout = getRecorderReadout(trip.state, now);
  const { sogKn, cogDeg } = readout;
  const distanceNm = readout.distanceNm + (mergeTarget?.distanceNm ?? 0);
  const { startedAt } = mergeTarget ?? trip;
  const speed = sogKn === null ? { value: NO_VALUE } : formatSpeed(sogKn, units);
  const course = cogDeg === null ? NO_VALUE : formatBearing(cogDeg);
  return (
    <>
      <RecordingStatus readout={readout} />
      <ReadoutRow>
        <Readout label="Speed" size="figureLarge" {...speed} />
        <Readout label="Distance" size="figureLarge" {...formatDistance(distanceNm, units)} />
      </ReadoutRow>
      <ReadoutRow>
        <Readout label="Course" size={secondarySize} value={course} />
        <Readout label="Elapsed" size={secondarySize} value={formatElapsed(now - startedAt)} />
      </ReadoutRow>
    </>
  );
}
