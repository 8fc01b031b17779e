import { EMERGENCY_ADVICE } from '@boat-logging/core/chat/message-labels';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';

/** For the screens that someone who needs help would open. */
export function OfflineState({ subject }: { subject: 'Nearby boats' | 'Messages' }) {
  return (
    <EmptyState
      illustration={<Icon name="access-point-off" size={56} />}
      title="You are offline"
      message={`${subject} appear as soon as you have a signal.\n\n${EMERGENCY_ADVICE}`}
    />
  );
}
