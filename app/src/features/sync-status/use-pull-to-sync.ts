import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';

/** The pull-to-refresh props of a list. It syncs, and refetches the screen's server queries. */
export function usePullToSync() {
  const { sync, queryClient } = useAccount();
  const [onRefresh, refreshing] = useAction(() =>
    Promise.all([sync.requestSync(), queryClient.invalidateQueries()]),
  );
  return { onRefresh, refreshing };
}
