import type { Boat } from '@boat-logging/core/boats/boat';
import { describeBalances } from '@boat-logging/core/costs/cost-labels';
import type { Money } from '@boat-logging/core/costs/money';
import { useNavigation } from 'expo-router';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { navigateBack } from '../../ui/navigate-back';
import { observeOwnBalances } from '../costs/queries';
import { leaveBoat } from './actions';

function describeLeaving(balances: Money[]): string {
  const consequences =
    'You will no longer see its costs or trips, even those you logged. Your co-owners will be told, and to come back you need a new invitation.';
  if (balances.length === 0) return consequences;
  return `${consequences}\n\nLeaving does not settle your balance:\n${describeBalances(balances)}`;
}

export function LeaveBoatButton({ boat }: { boat: Boat }) {
  const account = useAccount();
  const navigation = useNavigation();
  const balances = useQuery(observeOwnBalances, boat.id);
  if (!balances) return null;
  return (
    <ConfirmActionButton
      label="Leave boat"
      variant="destructive"
      confirmation={{
        title: `Leave ${boat.name}?`,
        message: describeLeaving(balances),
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
