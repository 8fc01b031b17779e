import type { Boat } from '@boat-logging/core/boats/boat';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Column } from '../../ui/layout';
import { navigateBack } from '../../ui/navigate-back';
import { Text } from '../../ui/text';
import { observeLedgerTotals } from '../costs/queries';
import { observeMembers } from '../members/queries';
import { deleteBoat } from './actions';
import { describeBoatDeletion } from './deletion-message';
import { observeBoatTripCount } from './queries';

export function DeleteBoatButton({ boat }: { boat: Boat }) {
  const account = useAccount();
  const tripCount = useQuery(observeBoatTripCount, boat.id);
  const ledger = useQuery(observeLedgerTotals, boat.id);
  const members = useQuery(observeMembers, boat.id);
  if (tripCount === undefined || !ledger || !members) return null;

  const coOwnerCount = members.filter(({ isActive, isSelf }) => isActive && !isSelf).length;
  return (
    <Column gap="sm">
      <ConfirmActionButton
        label="Delete boat"
        variant="destructive"
        confirmation={{
          title: `Delete ${boat.name}?`,
          message: describeBoatDeletion({
            tripCount,
            costCount: ledger.spendingCount,
            hasOpenBalances: ledger.balances.length > 0,
            coOwnerCount,
          }),
          confirmLabel: 'Delete',
        }}
        runAction={async () => {
          await deleteBoat(account, boat.id);
          navigateBack('/boats');
        }}
        successMessage="Boat deleted"
      />
      {coOwnerCount > 0 && (
        <Text variant="caption" color="textMuted" isCentered>
          To leave instead, hand over ownership first.
        </Text>
      )}
    </Column>
  );
}
