import { decodeOutline } from '@boat-logging/core/track/outline';
import type { Trip } from '@boat-logging/core/trips/trip';
import { formatTripDate } from '@boat-logging/core/trips/trip-labels';
import { useState } from 'react';
import { useQuery } from '../../hooks/use-observable';
import { LoadingState } from '../../ui/empty-state';
import { RadioIcon } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { createTripEndMarkers } from '../maps/markers';
import { TripSummaryRow } from '../trips/trip-summary-row';
import { mergeTrips } from './actions';
import { EditorLayout } from './editor-layout';
import { EditorScreen, NoEditState } from './editor-screen';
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
      <NoEditState
        tripId={trip.id}
        icon="call-merge"
        title="No trip to merge with"
        message="A trip joins your previous or next trip on the same boat. If the other leg is on another boat, move it first."
      />
    );
  }

  const [first, second] = selected.startedAt < trip.startedAt ? [selected, trip] : [trip, selected];
  const segments = [...decodeOutline(first.outline), ...decodeOutline(second.outline)];
  return (
    <EditorLayout
      map={{ segments, markers: createTripEndMarkers(segments) }}
      hint="Photos, notes and weather from both are kept."
      action={{
        label: 'Merge trips',
        isBusy: isSaving,
        onPress: () => saveMerge(first.id, second.id),
      }}
    >
      {candidates.map((candidate) => (
        <Section
          key={candidate.id}
          title={candidate.startedAt < trip.startedAt ? 'Previous trip' : 'Next trip'}
          detail={formatTripDate(candidate)}
        >
          <TripSummaryRow
            trip={candidate}
            leading={<RadioIcon isChecked={candidate === selected} />}
            isChecked={candidate === selected}
            onPress={() => setSelectedId(candidate.id)}
          />
        </Section>
      ))}
    </EditorLayout>
  );
}

export function MergeTripScreen() {
  return <EditorScreen title="Merge Trips" render={(trip) => <MergeEditor trip={trip} />} />;
}
