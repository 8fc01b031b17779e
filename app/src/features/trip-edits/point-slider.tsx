import { formatDistance, joinMeasurement } from '@boat-logging/core/format/units';
import { formatTripTime } from '@boat-logging/core/trips/trip-labels';
import { useUser } from '../../hooks/use-account';
import { NudgeSlider, type NudgeSliderProps } from '../../ui/nudge-slider';
import type { TrackEditorProps } from './track-editor-screen';

/** The number of nudges from end to end of a trip without times. */
const UNTIMED_NUDGE_COUNT = 100;

interface PointSliderProps
  extends
    TrackEditorProps,
    Pick<NudgeSliderProps, 'label' | 'limits' | 'highlightedSide' | 'onChange'> {
  index: number;
}

/** Chooses a point of the track, named by its time, or by distance run in a trip without times. */
export function PointSlider({ trip, track, index, ...slider }: PointSliderProps) {
  const { units } = useUser();
  const valueText =
    trip.hasTimes === false
      ? joinMeasurement(formatDistance(track.measurePart(0, index).distanceNm, units))
      : formatTripTime(track.getPoint(index).t, trip);
  const getNudgedIndex = (direction: -1 | 1) =>
    trip.hasTimes === false
      ? index + direction * Math.ceil(track.lastIndex / UNTIMED_NUDGE_COUNT)
      : track.getNudgedIndex(index, direction);
  return (
    <NudgeSlider
      {...slider}
      value={index}
      valueText={valueText}
      max={track.lastIndex}
      getNudgedValue={getNudgedIndex}
    />
  );
}
