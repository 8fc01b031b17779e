import { EMERGENCY_ADVICE } from '@boat-logging/core/chat/message-labels';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import type { Profile } from '@boat-logging/core/profiles/profile';
import { useServerQuery } from '../../hooks/use-server-query';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFooter } from '../../ui/screen';
import { SafetyActions } from '../moderation/safety-actions';

/** The other user's profile is not available in a closed chat, only their id. */
function SenderActions({ threadId }: { threadId: string }) {
  const query = useServerQuery(chatRoutes.getThreadSender, { params: { id: threadId } });
  const id = query.data?.senderId;
  if (!id) return null;
  return (
    <ScreenFooter>
      <SafetyActions profile={{ id, displayName: 'this person', boat: null }} />
    </ScreenFooter>
  );
}

export function UnavailableChat({ threadId }: { threadId: string | undefined }) {
  return (
    <>
      <EmptyState
        icon="message-off-outline"
        title="This chat isn't available"
        message={`This person can't be messaged, or you are no longer in this group.\n\n${EMERGENCY_ADVICE}`}
      />
      {threadId !== undefined && <SenderActions threadId={threadId} />}
    </>
  );
}

export function BlockedChat({ peer }: { peer: Profile }) {
  return (
    <>
      <EmptyState
        icon="account-cancel-outline"
        title="You blocked this boater"
        message="Unblock them to see this chat and write again."
      />
      <ScreenFooter>
        <SafetyActions profile={peer} isBlocked />
      </ScreenFooter>
    </>
  );
}
