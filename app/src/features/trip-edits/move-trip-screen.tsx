import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import type { Trip } from '@boat-logging/core/trips/trip';
import { router } from 'expo-router';
import { useState } from 'react';
import { useQuery } from '../../hooks/use-observable';
import { ListRow, RadioIcon } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { BoatProfile } from '../boats/boat-profile';
import { observeBoats } from '../boats/queries';
import { moveTrip } from './actions';
import { EditorLayout } from './editor-layout';
import { EditorScreen } from './editor-screen';
import { useTripEdit } from './use-trip-edit';

function MoveEditor({ trip }: { trip: Trip }) {
  const boats = useQuery(observeBoats);
  const [boatId, setBoatId] = useState(trip.boatId);
  const [saveMove, isSaving] = useTripEdit(moveTrip);
  return (
    <EditorLayout
      hint="That boat's co-owners will see the trip and its photos."
      action={{
        label: 'Move trip',
        isDisabled: boatId === trip.boatId,
        isBusy: isSaving,
        onPress: () => saveMove(trip.id, boatId),
      }}
    >
      <Section title="Which boat made this trip?">
        {boats?.map((boat) => (
          <ListRow
            key={boat.id}
            title={boat.name}
            subtitle={boat.id === trip.boatId ? 'Has this trip now' : describeBoat(boat)}
            isChecked={boat.id === boatId}
            leading={<RadioIcon isChecked={boat.id === boatId} />}
            trailing={<BoatProfile type={boat.type} width={64} />}
            onPress={() => setBoatId(boat.id)}
          />
        ))}
        <ListRow title="Add a boat" icon="plus" onPress={() => router.push('/boats/new')} />
      </Section>
    </EditorLayout>
  );
}

export function MoveTripScreen() {
  return <EditorScreen title="Move Trip" render={(trip) => <MoveEditor trip={trip} />} />;
}
