import { ConfirmButton } from '../../ui/confirm-button';
import { space } from '../../ui/theme';
import { useDeleteTrip } from './use-delete-trip';

export function DeleteTripButton({ tripId }: { tripId: string }) {
  const handleDelete = useDeleteTrip(tripId);
  return (
    <ConfirmButton
      label="Delete trip"
      variant="destructive"
      confirmation={{
        title: 'Delete this trip?',
        message:
          'This deletes the trip, its track and its photos from every phone. It cannot be undone.',
        confirmLabel: 'Delete',
      }}
      style={{ margin: space.lg }}
      onPress={handleDelete}
    />
  );
}
