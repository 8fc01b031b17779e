import { EMERGENCY_ADVICE, formatNameAndBoat } from '@boat-logging/core/chat/message-labels';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { getProfileName, type Profile } from '@boat-logging/core/profiles/profile';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { hasStatusCode } from '../../api/errors';
import { useServerQuery } from '../../hooks/use-server-query';
import { Banner } from '../../ui/banner';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { navigateBack } from '../../ui/navigate-back';
import { QueryState } from '../../ui/query-state';
import { Screen, ScreenFooter, ScrollScreen } from '../../ui/screen';
import { BlockButton } from '../blocks/block-button';
import { Conversation } from './conversation';
import { SenderActions } from './sender-actions';
import { ThreadMenu } from './thread-menu';

const PARENT_PATH = '/community';

function UnloadedChatScreen({ query, threadId }: { query: UseQueryResult; threadId?: string }) {
  const hasFailed = query.isPaused || query.failureCount > 0;
  return (
    <ScrollScreen title="Chat" parentPath={PARENT_PATH}>
      {hasFailed && (
        <Banner
          isAlert
          icon="radio-handheld"
          title="Messages can't be sent"
          message={EMERGENCY_ADVICE}
        />
      )}
      {hasStatusCode(query.error, 403) ? (
        <>
          <EmptyState
            illustration={<Icon name="message-off-outline" size={56} />}
            title="This chat isn't available"
            message="This person can't be messaged, or you are no longer in this group."
            action={{ label: 'Go back', onPress: () => navigateBack(PARENT_PATH) }}
          />
          {threadId && <SenderActions threadId={threadId} />}
        </>
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </ScrollScreen>
  );
}

function BlockedPeer({ peer }: { peer: Profile }) {
  return (
    <>
      <EmptyState
        illustration={<Icon name="account-cancel-outline" size={56} />}
        title={`You blocked ${getProfileName(peer)}`}
        message="Unblock them to see this chat and write again."
      />
      <ScreenFooter>
        <BlockButton profile={peer} isBlocked />
      </ScreenFooter>
    </>
  );
}

function ThreadScreen({ threadId }: { threadId: string }) {
  const query = useServerQuery(chatRoutes.getThread, { params: { id: threadId } });
  const thread = query.data;
  if (!thread || hasStatusCode(query.error, 403)) {
    return <UnloadedChatScreen query={query} threadId={threadId} />;
  }

  const { title, peer, isPeerBlocked } = thread;
  return (
    <Screen
      title={peer ? formatNameAndBoat(peer) : title}
      parentPath={PARENT_PATH}
      // The key closes the menu once a block or an unblock has taken effect.
      actions={<ThreadMenu key={String(isPeerBlocked)} thread={thread} />}
    >
      {peer && isPeerBlocked ? (
        <BlockedPeer peer={peer} />
      ) : (
        <Conversation key={threadId} thread={thread} />
      )}
    </Screen>
  );
}

export function ChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ThreadScreen threadId={id} />;
}

/** The route's `id` is that of the other user. */
export function DirectChatScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useServerQuery(chatRoutes.openDirectThread, { params: { id } });
  if (!query.data) return <UnloadedChatScreen query={query} />;
  return <ThreadScreen threadId={query.data.threadId} />;
}
