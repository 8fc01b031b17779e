import { decodeOutline } from '@boat-logging/core/track/outline';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import { useState } from 'react';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { EmptyState, LoadingState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { navigateBack } from '../../ui/navigate-back';
import { Screen, ScreenFooter } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createEndpointMarkers } from '../maps/markers';
import { OwnTripLoader } from '../trips/trip-loader';
import { TripRow } from '../trips/trip-row';
import { mergeTrips } from './actions';
import { EditorLayout } from './editor-layout';
import { observeMergeCandidates } from './queries';
import { useTripEdit } from './use-trip-edit';

function MergeEditor({ trip }: { trip: Trip }) {
  const candidates = useQuery(observeMergeCandidates, trip.id);
  const [selectedId, setSelectedId] = useState<string>();
  const [saveMerge, isSaving] = useTripEdit(mergeTrips);
  if (!candidates) return <LoadingState />;

  const selected = candidates.find(({ id }) => id === selectedId) ?? candidates[0];
  if (!selected) {
    return (
      <EmptyState
        illustration={<Icon name="call-merge" size={56} />}
        title="No trip to merge with"
        message="A trip joins your previous or next trip on the same boat. If the other leg is on another boat, move it first."
        action={{ label: 'Go back', onPress: () => navigateBack(`/trips/${trip.id}`) }}
      />
    );
  }

  const [first, second] = selected.startedAt < trip.startedAt ? [selected, trip] : [trip, selected];
  const segments = [...decodeOutline(first.outline), ...decodeOutline(second.outline)];
  return (
    <>
      <EditorLayout
        segments={segments}
        markers={[
          ...createEndpointMarkers(segments, 'Departure'),
          ...createEndpointMarkers(segments, 'Arrival'),
        ]}
      >
        {candidates.map((candidate) => (
          <Section
            key={candidate.id}
            title={candidate.startedAt < trip.startedAt ? 'Previous trip' : 'Next trip'}
            detail={formatTripDate(candidate)}
          >
            <TripRow
              trip={candidate}
              selection={{
                isChecked: candidate === selected,
                onPress: () => setSelectedId(candidate.id),
              }}
            />
          </Section>
        ))}
      </EditorLayout>
      <ScreenFooter>
        <Text variant="caption" color="textMuted" isCentered>
          Photos, notes and weather from both are kept.
        </Text>
        <Button
          label="Merge trips"
          isBusy={isSaving}
          onPress={() => saveMerge(first.id, second.id)}
        />
      </ScreenFooter>
    </>
  );
}

export function MergeTripScreen() {
  return (
    <OwnTripLoader
      render={(trip) => (
        <Screen title="Merge Trips" parentPath={`/trips/${trip.id}`}>
          <MergeEditor trip={trip} />
        </Screen>
      )}
    />
  );
}
