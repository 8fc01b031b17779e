import { formatTime } from '@boat-logging/core/format/time';
import { useStore } from 'zustand';
import { ListButton, ListSection } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

export function NotificationSection({ phone }: PhoneProps) {
  const notifications = useStore(phone.store, (state) => state.notifications);
  const timeZone = useStore(phone.store, (state) => state.timeZone);
  return (
    <ListSection title="Notifications" emptyText={`None on ${phone.name}.`}>
      {notifications.map((notification) => (
        <ListButton
          key={notification.id}
          icon="bell-outline"
          title={notification.title}
          detail={`${formatTime(notification.postedAt, timeZone)} · ${notification.body}`}
          onClick={() => phone.openNotification(notification)}
        />
      ))}
    </ListSection>
  );
}
