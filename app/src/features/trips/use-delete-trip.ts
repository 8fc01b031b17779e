import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { navigateBack } from '../../ui/navigate-back';
import { deleteTrip } from './actions';

/** Returns the handler that deletes the trip and leaves Trip Detail. */
export function useDeleteTrip(tripId: string): () => void {
  const account = useAccount();
  const [handleDelete] = useAction(async () => {
    await deleteTrip(account, tripId);
    account.services.showToast({ kind: 'success', message: 'Trip deleted' });
    navigateBack('/logbook');
  });
  return handleDelete;
}
