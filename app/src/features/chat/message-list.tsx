import type { Message } from '@boat-logging/core/chat/message';
import type { NewMessage } from '@boat-logging/core/chat/routes';
import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { space } from '../../ui/theme';
import type { ChatAddress } from './chat-address';
import { deleteUnsentMessage } from './local-messages';
import { UnsentMessageRow } from './unsent-message-row';
import { useUnsentMessages } from './use-unsent-messages';

/** A new message scrolls into view only if the user is not reading earlier ones. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export interface MessageListProps extends Pick<
  FlatListProps<Message>,
  'renderItem' | 'onEndReached'
> {
  address: ChatAddress;
  /** Newest first. */
  sentMessages?: Message[];
  onResend: (message: NewMessage) => void;
  /** Fills the space above the earliest message. */
  children: ReactElement;
  ref: Ref<FlatList<Message>>;
}

/** A list that starts at the bottom, with the unsent messages below the sent ones. */
export function MessageList({
  address,
  sentMessages,
  onResend,
  children,
  ...list
}: MessageListProps) {
  const account = useAccount();
  const unsentMessages = useUnsentMessages(address, sentMessages);
  const [discardMessage] = useAction((id: string) => deleteUnsentMessage(account, address, id));
  return (
    <FlatList
      {...list}
      inverted
      data={sentMessages}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View>
          {unsentMessages.map((unsent) => (
            <UnsentMessageRow
              key={unsent.message.id}
              {...unsent}
              onResend={() => onResend(unsent.message)}
              onDiscard={() => discardMessage(unsent.message.id)}
            />
          ))}
        </View>
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={children}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.md },
  footer: { flexGrow: 1 },
});
