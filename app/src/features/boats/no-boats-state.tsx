import { router } from 'expo-router';
import { EmptyState } from '../../ui/empty-state';
import { BoatProfile } from './boat-profile';

export function NoBoatsState() {
  return (
    <EmptyState
      illustration={<BoatProfile type="sail" width={144} />}
      title="Add your first boat"
      message="Every trip is logged to a boat, from a kayak to a ketch."
      action={{ label: 'Add a boat', icon: 'plus', onPress: () => router.push('/boats/new') }}
    />
  );
}
