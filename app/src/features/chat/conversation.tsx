import type { Message } from '@boat-logging/core/chat/message';
import type { NewMessage, Thread } from '@boat-logging/core/chat/routes';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { logFailure } from '../../runtime/log-failure';
import { QueryState } from '../../ui/query-state';
import { OfflineState } from '../community/offline-state';
import { AssistSheet } from './assist-sheet';
import type { ChatAddress } from './chat-address';
import { Composer } from './composer';
import { deleteUnsentMessage } from './local-messages';
import { MessageFormSheet } from './message-form-sheet';
import { MessageList } from './message-list';
import { ThreadMessages } from './thread-messages';
import { useSendMessage } from './use-send-message';

const TEMPLATES = {
  assist: 'We need assistance. Can you help?',
  invite: 'You are welcome aboard. Come and join us!',
};

export interface ConversationProps {
  address: ChatAddress;
  thread: Thread | undefined;
  /** The request that `thread` waits for. */
  threadQuery: UseQueryResult;
}

/** The composer does not wait for the thread, so that assistance can always be requested. */
export function Conversation({ address, thread, threadQuery }: ConversationProps) {
  const account = useAccount();
  const listRef = useRef<FlatList<Message>>(null);
  const submitMessage = useSendMessage(address);
  const [sheetMessage, setSheetMessage] = useState<NewMessage | null>(null);
  const closeSheet = () => setSheetMessage(null);

  function createMessage(kind: Message['kind'], body: string): NewMessage {
    return { id: account.services.generateUuid(), kind, body, position: null };
  }

  function handleSend(message: NewMessage) {
    submitMessage(message);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** An earlier attempt may be stored with its old position, so each one takes a new id. */
  function handleSendAssist(message: NewMessage) {
    handleSend({ ...message, id: account.services.generateUuid() });
    deleteUnsentMessage(account, address, message.id).catch(logFailure('deleteUnsentMessage'));
  }

  function handleResend(message: NewMessage) {
    // The boat may have drifted, so a request for assistance takes a new position in its sheet.
    if (message.kind === 'assist') setSheetMessage(message);
    else handleSend(message);
  }

  return (
    <>
      {thread ? (
        <ThreadMessages ref={listRef} address={address} thread={thread} onResend={handleResend} />
      ) : (
        <MessageList ref={listRef} address={address} renderItem={null} onResend={handleResend}>
          {threadQuery.isPaused ? (
            <OfflineState subject="Messages" />
          ) : (
            <QueryState query={threadQuery}>{() => null}</QueryState>
          )}
        </MessageList>
      )}
      <Composer
        address={address}
        onSendText={(body) => handleSend(createMessage('text', body))}
        onOpenTemplate={(kind) => setSheetMessage(createMessage(kind, TEMPLATES[kind]))}
      />
      {sheetMessage?.kind === 'assist' && (
        <AssistSheet message={sheetMessage} onSubmit={handleSendAssist} onClose={closeSheet} />
      )}
      {sheetMessage?.kind === 'invite' && (
        <MessageFormSheet
          title="Invite aboard"
          initialBody={sheetMessage.body}
          submitLabel="Send invitation"
          onSubmit={(body) => handleSend({ ...sheetMessage, body })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
