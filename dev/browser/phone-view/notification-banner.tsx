import { SECOND_MS } from '@boat-logging/core/time/durations';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { SimulatedPhone } from '../simulator/simulated-phone';
import { ListButton } from '../ui/controls';

const BANNER_DURATION_MS = 5 * SECOND_MS;

/** Shows each notification briefly as it is posted. */
export function NotificationBanner({ phone }: { phone: SimulatedPhone }) {
  const [notificationId, setNotificationId] = useState<string>();
  const notification = useStore(phone.store, ({ notifications }) =>
    notifications.find(({ id }) => id === notificationId),
  );

  useEffect(
    () =>
      phone.store.subscribe(({ notifications }, previous) => {
        if (notifications.length > previous.notifications.length)
          setNotificationId(notifications[0]?.id);
      }),
    [phone],
  );
  useEffect(() => {
    const timeout = setTimeout(() => setNotificationId(undefined), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notificationId]);

  if (!notification) return null;
  return (
    <div className="notification-banner" role="status">
      <ListButton
        icon="sail-boat"
        title={notification.title}
        detail={notification.body}
        onClick={() => phone.openNotification(notification)}
      />
    </div>
  );
}
