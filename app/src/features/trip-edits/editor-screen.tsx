import type { Trip } from '@boat-logging/core/trips/trip';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state';
import type { IconName } from '../../ui/icon';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { OwnTripLoader } from '../trips/trip-loader';

export function EditorScreen({
  title,
  render,
}: {
  title: string;
  render: (trip: Trip) => ReactNode;
}) {
  return (
    <OwnTripLoader
      render={(trip) => (
        <Screen title={title} parentPath={`/trips/${trip.id}`}>
          {render(trip)}
        </Screen>
      )}
    />
  );
}

interface NoEditStateProps {
  tripId: string;
  icon: IconName;
  title: string;
  message: string;
}

/** Says why the trip cannot be edited in this way. */
export function NoEditState({ tripId, icon, ...texts }: NoEditStateProps) {
  return (
    <EmptyState
      {...texts}
      icon={icon}
      action={{ label: 'Go back', onPress: () => navigateBack(`/trips/${tripId}`) }}
    />
  );
}
