import type { Message } from '@boat-logging/core/chat/message';
import type { Thread } from '@boat-logging/core/chat/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import { useState } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useNow } from '../../hooks/use-now';
import { EmptyState } from '../../ui/empty-state';
import { Row } from '../../ui/layout';
import { loadNextPage, NextPageButton } from '../../ui/paged-list';
import { QueryState } from '../../ui/query-state';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { BoatProfile } from '../boats/boat-profile';
import { useIsDisconnected } from '../realtime/use-is-disconnected';
import { StatusLine } from '../sharing/publishing-status';
import { formatDay, isSameDay } from './chat-labels';
import { MessageList, type MessageListProps } from './message-list';
import { MessageRow } from './message-row';
import { useMessages } from './use-messages';

function DayDivider({ label }: { label: string }) {
  const ruleStyle = [styles.rule, { backgroundColor: useColors().border }];
  return (
    <Row gap="md" padding="md" style={styles.divider}>
      <View style={ruleStyle} />
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View style={ruleStyle} />
    </Row>
  );
}

function EmptyThread({ thread: { peer } }: { thread: Thread }) {
  return (
    <EmptyState
      icon="forum-outline"
      illustration={peer?.boat ? <BoatProfile type={peer.boat.type} width={112} /> : undefined}
      title="Say hello"
      message={
        peer ? 'This chat is between the two of you.' : 'Everyone in the group can read this chat.'
      }
    />
  );
}

interface ThreadMessagesProps extends Pick<MessageListProps, 'address' | 'onResend' | 'ref'> {
  thread: Thread;
}

export function ThreadMessages({ thread, ...list }: ThreadMessagesProps) {
  const { userId, services } = useAccount();
  const now = useNow(MINUTE_MS);
  const isDisconnected = useIsDisconnected();
  const query = useMessages(thread.id);
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const timeZone = services.clock.getTimeZone();
  const lastSentAt = query.data?.find(({ sender }) => sender.id === userId)?.sentAt ?? null;

  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>) {
    const previous = query.data?.[index + 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt, timeZone);
    const isExpanded = message.id === expandedId;
    return (
      <View>
        {startsDay && <DayDivider label={formatDay(message.sentAt, now, timeZone)} />}
        <MessageRow
          message={message}
          isInGroup={!thread.peer}
          isFollowUp={!startsDay && previous.sender.id === message.sender.id}
          isExpanded={isExpanded}
          onToggle={() => setExpandedId(isExpanded ? null : message.id)}
        />
      </View>
    );
  }

  return (
    <>
      {isDisconnected && query.data && <StatusLine isOffline lastSentAt={lastSentAt} />}
      <MessageList
        {...list}
        sentMessages={query.data}
        renderItem={renderMessage}
        onEndReached={() => loadNextPage(query)}
      >
        <QueryState query={query}>
          {(messages) =>
            messages.length === 0 ? (
              <EmptyThread thread={thread} />
            ) : (
              <NextPageButton query={query} />
            )
          }
        </QueryState>
      </MessageList>
    </>
  );
}

const styles = StyleSheet.create({
  divider: { paddingBottom: 0 },
  rule: { flex: 1, height: 1 },
});
