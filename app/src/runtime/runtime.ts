import type { Fix } from '@boat-logging/core/track/types';
import { filter, type Observable } from 'rxjs';
import type { Services } from '../services/services';
import {
  createAccountLifecycle,
  type AccountLifecycle,
  type AccountState,
} from './account-lifecycle';
import { createAuth, type Auth } from './auth';
import { logFailure } from './log-failure';

/** The app without its views, which a background launch does not mount. */
export interface Runtime {
  services: Services;
  /** Emits the current state on subscription. */
  accountState$: Observable<AccountState>;
  auth: Auth;
}

export function createRuntime(services: Services): Runtime {
  const lifecycle = createAccountLifecycle(services);
  routeFixes(services, lifecycle);
  void lifecycle.restoreSession();
  // The secure store is unreadable until the first unlock after a reboot.
  services.isForeground$.pipe(filter(Boolean)).subscribe(() => void lifecycle.restoreSession());

  return {
    services,
    accountState$: lifecycle.state$.asObservable(),
    auth: createAuth(services, lifecycle),
  };
}

/** Passes fixes to the account, buffering them while it cannot be opened. */
function routeFixes({ location }: Services, { state$, restoreSession }: AccountLifecycle) {
  let bufferedFixes: Fix[] = [];

  async function flushFixes() {
    const state = state$.value;
    if (state.status === 'loading' || state.status === 'error') return;
    const fixes = bufferedFixes;
    bufferedFixes = [];
    if (state.status === 'signedIn') await state.account.handleFixes(fixes);
    else await location.stopBackgroundUpdates();
  }

  state$.subscribe(() => {
    if (bufferedFixes.length > 0) flushFixes().catch(logFailure('flushFixes'));
  });
  location.setFixHandler(async (fixes) => {
    bufferedFixes = bufferedFixes.concat(fixes);
    if (state$.value.status !== 'signedIn') await restoreSession();
    await flushFixes();
  });
}
