import { formatDistance } from '@boat-logging/core/format/units';
import { useMemo, useState } from 'react';
import { useUser } from '../../hooks/use-account';
import { Readout, ReadoutRow } from '../../ui/readout';
import { SectionBody } from '../../ui/section';
import { createTripEndMarkers } from '../maps/markers';
import { splitTrip } from './actions';
import { EditorLayout } from './editor-layout';
import { PointSlider } from './point-slider';
import { createSplitMarker } from './split-marker';
import { TrackEditorScreen, type TrackEditorProps } from './track-editor-screen';
import { useTripEdit } from './use-trip-edit';

function SplitEditor({ trip, track }: TrackEditorProps) {
  const { units } = useUser();
  const [index, setIndex] = useState(track.suggestSplitIndex);
  const [saveSplit, isSaving] = useTripEdit(splitTrip);
  const fittedContent = useMemo(() => {
    const segments = [{ isGap: false, coordinates: track.getLine(0, track.lastIndex) }];
    return { segments, markers: createTripEndMarkers(segments) };
  }, [track]);

  const point = track.getPoint(index);
  const firstPart = track.measurePart(0, index);
  const secondPart = track.measurePart(index, track.lastIndex);

  return (
    <EditorLayout
      map={{ ...fittedContent, cursor: createSplitMarker(point) }}
      hint="Each trip keeps its own photos, notes and weather."
      action={{ label: 'Split trip', isBusy: isSaving, onPress: () => saveSplit(trip.id, point.t) }}
    >
      <ReadoutRow>
        <Readout label="First trip" {...formatDistance(firstPart.distanceNm, units)} />
        <Readout label="Second trip" {...formatDistance(secondPart.distanceNm, units)} />
      </ReadoutRow>
      <SectionBody>
        <PointSlider
          label="Split"
          trip={trip}
          track={track}
          index={index}
          limits={{ lower: 1, upper: track.lastIndex - 1 }}
          onChange={setIndex}
        />
      </SectionBody>
    </EditorLayout>
  );
}

export function SplitTripScreen() {
  return <TrackEditorScreen title="Split Trip" Editor={SplitEditor} />;
}
