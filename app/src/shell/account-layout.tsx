import { Redirect, router } from 'expo-router';
import { useEffect } from 'react';
import { observeUser } from '../features/accounts/queries';
import { SignedInAccountContext, UserContext } from '../hooks/use-account';
import { useObservable, useQuery } from '../hooks/use-observable';
import { useRuntime, useServices } from '../hooks/use-runtime';
import { LoadingState } from '../ui/empty-state';
import { ErrorScreen } from './error-screen';
import { ScreenStack } from './root-layout';
import { ServerQueryProvider } from './server-query-provider';

function SignedInStack() {
  const { notifications } = useServices();
  const user = useQuery(observeUser);
  const isReady = Boolean(user);

  useEffect(() => {
    if (!isReady) return;
    const subscription = notifications.openedPath$.subscribe((path) => router.navigate(path));
    return () => subscription.unsubscribe();
  }, [notifications, isReady]);

  if (!user) return <LoadingState />;
  return (
    <UserContext value={user}>
      <ScreenStack />
    </UserContext>
  );
}

/** The layout of every route that requires an account. */
export function AccountLayout() {
  const state = useObservable(useRuntime().accountState$);
  if (!state || state.status === 'loading') return <LoadingState />;
  if (state.status === 'signedOut') return <Redirect href="/sign-in" />;
  if (state.status === 'error') return <ErrorScreen retry={state.retry} />;
  return (
    <SignedInAccountContext key={state.account.userId} value={state.account}>
      <ServerQueryProvider>
        <SignedInStack />
      </ServerQueryProvider>
    </SignedInAccountContext>
  );
}
