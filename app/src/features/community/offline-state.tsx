import { EMERGENCY_ADVICE } from '@boat-logging/core/chat/message-labels';
import { EmptyState } from '../../ui/empty-state';

/** For the screens that someone who needs help would open. */
export function OfflineState({ subject }: { subject: 'Nearby boats' | 'Messages' }) {
  return (
    <EmptyState
      icon="access-point-off"
      title="You are offline"
      message={`${subject} appear as soon as you have a signal.\n\n${EMERGENCY_ADVICE}`}
    />
  );
}
