import { DEFAULT_FLAGS, type Flags } from '@boat-logging/core/flags/flags';
import { flagRoutes } from '@boat-logging/core/flags/routes';
import { useQuery as useCachedQuery } from '@tanstack/react-query';
import { useAccount } from '../../hooks/use-account';
import { useQuery } from '../../hooks/use-observable';
import { observeFlags, refreshFlags } from './cached-flags';

/** The server's flags, else the cached ones, else the bundled ones. */
export function useFlags(): Flags {
  const account = useAccount();
  const storedFlags = useQuery(observeFlags);
  const { data: serverFlags } = useCachedQuery({
    queryKey: [flagRoutes.getFlags.url],
    queryFn: () => refreshFlags(account),
  });
  return serverFlags ?? storedFlags ?? DEFAULT_FLAGS;
}
