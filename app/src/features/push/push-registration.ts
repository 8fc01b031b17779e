import { pushRoutes } from '@boat-logging/core/push/routes';
import { startWith, switchMap, type Subscription } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { observeInForeground } from '../../runtime/observe-in-foreground';
import { runWhenOnline } from '../../runtime/run-when-online';

/** Ties the phone's push token, if it has one, to the current session. Idempotent. */
export async function registerPushToken({ services, api }: AccountContext): Promise<void> {
  const token = await services.notifications.getPushToken();
  if (token !== null) await api.sendRequest(pushRoutes.registerToken, { body: { token } });
}

/** Also registers on each return to the foreground, as the permission may have changed in Settings. */
export function startPushRegistration(context: AccountContext): Subscription {
  const { services } = context;
  const registration$ = runWhenOnline(services, 'registerPushToken', () =>
    registerPushToken(context),
  );
  return services.notifications.pushTokenChanged$
    .pipe(
      startWith(null),
      switchMap(() => observeInForeground(services, registration$)),
    )
    .subscribe();
}
