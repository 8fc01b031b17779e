import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';

/** The pull-to-refresh props of a list of synced records. */
export function usePullToSync() {
  const { sync } = useAccount();
  const [onRefresh, refreshing] = useAction(() => sync.requestSync());
  return { onRefresh, refreshing };
}
