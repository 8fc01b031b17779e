import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useQueryInvalidation } from '../features/realtime/use-query-invalidation';
import { useAccount } from '../hooks/use-account';

/** Provides the account's query client, and reports the app's state and connectivity to it. */
export function ServerQueryProvider({ children }: { children: ReactNode }) {
  const { queryClient, services } = useAccount();
  useQueryInvalidation();

  useEffect(() => {
    const subscription = services.isForeground$.subscribe((isForeground) =>
      focusManager.setFocused(isForeground),
    );
    subscription.add(
      services.network.isOnline$.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    );
    return () => subscription.unsubscribe();
  }, [services]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
