import type { Boat } from '@boat-logging/core/boats/boat';
import { useNavigation } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { navigateBack } from '../../ui/navigate-back';
import { leaveBoat } from './actions';

export function LeaveBoatButton({ boat }: { boat: Boat }) {
  const account = useAccount();
  const navigation = useNavigation();
  return (
    <ConfirmActionButton
      label="Leave boat"
      variant="destructive"
      confirmation={{
        title: `Leave ${boat.name}?`,
        message:
          'You will no longer see its costs or trips, even those you logged. Anything unsent syncs first, and you still see your balance. To come back you need a new invitation.',
        confirmLabel: 'Leave',
      }}
      runAction={async () => {
        await leaveBoat(account, boat.id);
        if (navigation.isFocused()) navigateBack('/boats');
      }}
      successMessage="You left the boat"
    />
  );
}
