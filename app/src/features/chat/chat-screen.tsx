import { router, useLocalSearchParams } from 'expo-router';
import { hasStatusCode } from '../../api/errors';
import { useDisclosure } from '../../hooks/use-disclosure';
import { HeaderButton } from '../../ui/header-button';
import { Screen } from '../../ui/screen';
import { SectionBody } from '../../ui/section';
import { MoreButton } from '../community/more-button';
import { SafetyActions } from '../moderation/safety-actions';
import { ViewProfileButton } from '../profiles/view-profile-button';
import { getThreadTitle } from './chat-labels';
import { BlockedChat, UnavailableChat } from './closed-chat';
import { Conversation, type ConversationProps } from './conversation';
import { useThread, type IdKind } from './use-thread';

const PARENT_PATH = '/community';

function OpenChat({ title, ...conversation }: ConversationProps & { title: string }) {
  const peerActions = useDisclosure();
  const { thread } = conversation;
  const peer = thread?.peer;
  const mapButton = thread && (
    <HeaderButton
      label="Map"
      icon="map-outline"
      // Going back and forth between a group and its chat must not grow the history.
      onPress={() => router.dismissTo(`/groups/${thread.id}`)}
    />
  );
  return (
    <Screen
      title={title}
      parentPath={PARENT_PATH}
      actions={peer ? <MoreButton color="onPanel" disclosure={peerActions} /> : mapButton}
    >
      {peer && peerActions.isOpen && (
        <SectionBody>
          <ViewProfileButton userId={peer.id} />
          <SafetyActions profile={peer} />
        </SectionBody>
      )}
      <Conversation {...conversation} />
    </Screen>
  );
}

function Chat({ idKind }: { idKind: IdKind }) {
  const params = useLocalSearchParams<{ id: string; title?: string }>();
  const { address, thread, query } = useThread(params.id, idKind);
  const title = thread ? getThreadTitle(thread) : (params.title ?? 'Chat');

  if (hasStatusCode(query.error, 403)) {
    return (
      <Screen title={title} parentPath={PARENT_PATH}>
        <UnavailableChat threadId={address.threadId} />
      </Screen>
    );
  }
  if (thread?.peer && thread.isPeerBlocked) {
    return (
      <Screen title={title} parentPath={PARENT_PATH}>
        <BlockedChat peer={thread.peer} />
      </Screen>
    );
  }
  return (
    <OpenChat key={params.id} title={title} address={address} thread={thread} threadQuery={query} />
  );
}

export function ChatScreen() {
  return <Chat idKind="thread" />;
}

export function DirectChatScreen() {
  return <Chat idKind="peer" />;
}
