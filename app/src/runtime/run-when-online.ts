import { defer, EMPTY, retry, switchMap, type Observable } from 'rxjs';
import { hasStatusCode, NetworkError } from '../api/errors';
import type { Services } from '../services/services';
import { observeRetryTime } from '../sync/backoff';
import { logFailure } from './log-failure';

/** While subscribed, runs `operation` each time the phone is online, retrying until it succeeds. */
export function runWhenOnline(
  services: Services,
  operationName: string,
  operation: () => Promise<void>,
): Observable<void> {
  function handleFailure(error: unknown, failureCount: number) {
    const isExpected = error instanceof NetworkError || hasStatusCode(error, 401);
    if (!isExpected) logFailure(operationName)(error);
    return observeRetryTime(services, failureCount);
  }

  const run$ = defer(operation).pipe(retry({ delay: handleFailure }));
  return services.network.isOnline$.pipe(switchMap((isOnline) => (isOnline ? run$ : EMPTY)));
}
