import { formatDistance } from '@boat-logging/core/format/units';
import { useMemo, useState } from 'react';
import { useUser } from '../../hooks/use-account';
import { Button } from '../../ui/button';
import { Readout, ReadoutRow } from '../../ui/readout';
import { ScreenFooter } from '../../ui/screen';
import { SectionBody } from '../../ui/section';
import { Text } from '../../ui/text';
import { createEndpointMarkers } from '../maps/markers';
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
  const segments = useMemo(
    () => [{ isGap: false, coordinates: track.getLine(0, track.lastIndex) }],
    [track],
  );

  const point = track.getPoint(index);
  const firstPart = track.measurePart(0, index);
  const secondPart = track.measurePart(index, track.lastIndex);

  return (
    <>
      <EditorLayout
        segments={segments}
        markers={[
          ...createEndpointMarkers(segments, 'Departure'),
          ...createEndpointMarkers(segments, 'Arrival'),
          createSplitMarker(point),
        ]}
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
      <ScreenFooter>
        <Text variant="caption" color="textMuted" isCentered>
          Each trip keeps its own photos, notes and weather.
        </Text>
        <Button label="Split trip" isBusy={isSaving} onPress={() => saveSplit(trip.id, point.t)} />
      </ScreenFooter>
    </>
  );
}

export function SplitTripScreen() {
  return <TrackEditorScreen title="Split Trip" Editor={SplitEditor} />;
}
