import { formatElapsed } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useUser } from '../../hooks/use-account';
import { Readout, ReadoutRow } from '../../ui/readout';
import { SectionBody } from '../../ui/section';
import { createTripEndMarkers } from '../maps/markers';
import { trimTrip } from './actions';
import { EditorLayout } from './editor-layout';
import { PointSlider } from './point-slider';
import { TrackEditorScreen, type TrackEditorProps } from './track-editor-screen';
import { useTripEdit } from './use-trip-edit';

function TrimEditor({ trip, track }: TrackEditorProps) {
  const { units } = useUser();
  const { suggestedEnd } = useLocalSearchParams<{ suggestedEnd?: string }>();
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(() =>
    suggestedEnd ? Math.max(1, track.findIndexAt(Number(suggestedEnd))) : track.lastIndex,
  );
  const [saveTrim, isSaving] = useTripEdit(trimTrip);

  const from = startIndex === 0 ? trip.startedAt : track.getPoint(startIndex).t;
  const to = endIndex === track.lastIndex ? trip.endedAt : track.getPoint(endIndex).t;
  const { distanceNm, maxSogKn } = track.measurePart(startIndex, endIndex);
  const keptSegment = { isGap: false, coordinates: track.getLine(startIndex, endIndex) };
  const segments = [
    { isGap: true, coordinates: track.getLine(0, startIndex) },
    keptSegment,
    { isGap: true, coordinates: track.getLine(endIndex, track.lastIndex) },
  ];

  return (
    <EditorLayout
      map={{ segments, markers: createTripEndMarkers([keptSegment]) }}
      hint="The solid line is kept. You can undo this later."
      action={{
        label: 'Trim trip',
        isDisabled: startIndex === 0 && endIndex === track.lastIndex,
        isBusy: isSaving,
        onPress: () => saveTrim(trip.id, { from, to }),
      }}
    >
      <ReadoutRow>
        <Readout label="Distance" size="figureSmall" {...formatDistance(distanceNm, units)} />
        {trip.hasTimes !== false && (
          <>
            <Readout label="Duration" size="figureSmall" value={formatElapsed(to - from)} />
            <Readout label="Top speed" size="figureSmall" {...formatSpeed(maxSogKn, units)} />
          </>
        )}
      </ReadoutRow>
      <SectionBody>
        <PointSlider
          label="Start"
          highlightedSide="upper"
          trip={trip}
          track={track}
          index={startIndex}
          limits={{ lower: 0, upper: endIndex - 1 }}
          onChange={setStartIndex}
        />
        <PointSlider
          label="End"
          highlightedSide="lower"
          trip={trip}
          track={track}
          index={endIndex}
          limits={{ lower: startIndex + 1, upper: track.lastIndex }}
          onChange={setEndIndex}
        />
      </SectionBody>
    </EditorLayout>
  );
}

export function TrimTripScreen() {
  return <TrackEditorScreen title="Trim Trip" Editor={TrimEditor} />;
}
