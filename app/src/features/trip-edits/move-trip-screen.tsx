import { describeBoat } from '@boat-logging/core/boats/boat-labels';
import type { Trip } from '@boat-logging/core/trips/trip';
import { router } from 'expo-router';
import { useState } from 'react';
import { useQuery } from '../../hooks/use-observable';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ListRow, RadioIcon } from '../../ui/list-row';
import { Screen, ScreenFooter, ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { BoatProfile } from '../boats/boat-profile';
import { observeBoats } from '../boats/queries';
import { OwnTripLoader } from '../trips/trip-loader';
import { moveTrip } from './actions';
import { useTripEdit } from './use-trip-edit';

function MoveEditor({ trip }: { trip: Trip }) {
  const boats = useQuery(observeBoats);
  const [boatId, setBoatId] = useState(trip.boatId);
  const [saveMove, isSaving] = useTripEdit(moveTrip);
  return (
    <Screen title="Move Trip" parentPath={`/trips/${trip.id}`}>
      <ScreenScrollView>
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
          <ListRow
            title="Add a boat"
            leading={<Icon name="plus" color="accent" />}
            onPress={() => router.push('/boats/new')}
          />
        </Section>
      </ScreenScrollView>
      <ScreenFooter>
        <Text variant="caption" color="textMuted" isCentered>
          That boat’s co-owners will see the trip and its photos.
        </Text>
        <Button
          label="Move trip"
          isDisabled={boatId === trip.boatId}
          isBusy={isSaving}
          onPress={() => saveMove(trip.id, boatId)}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function MoveTripScreen() {
  return <OwnTripLoader render={(trip) => <MoveEditor trip={trip} />} />;
}
