import { filter, switchMap } from 'rxjs';
import { useAction } from '../../hooks/use-action';
import { useQuery } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import type { Account } from '../../runtime/account';
import { Banner } from '../../ui/banner';

/** Reread on each return to the foreground, because it is changed in the system settings. */
function observeNotificationPermission({ services }: Account) {
  return services.isForeground$.pipe(
    filter(Boolean),
    switchMap(() => services.notifications.hasPermission()),
  );
}

export function ReminderWarning() {
  const services = useServices();
  const hasPermission = useQuery(observeNotificationPermission);
  const [openSettings] = useAction(() => services.openAppSettings());
  if (hasPermission !== false) return null;
  return (
    <Banner
      isAlert
      icon="bell-off-outline"
      title="You won't be reminded"
      message="Allow notifications to get a reminder when you are due back."
      actions={[{ label: 'Open settings', onPress: openSettings }]}
    />
  );
}
