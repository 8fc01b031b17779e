import type { Message } from '@boat-logging/core/chat/message';
import type { Thread } from '@boat-logging/core/chat/routes';
import { MINUTE_MS } from '@boat-logging/core/time/durations';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-runtime';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { loadNextPage, NextPageButton } from '../../ui/paged-list';
import { QueryState } from '../../ui/query-state';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { formatDay, isSameDay } from './chat-labels';
import { MessageRow } from './message-row';

/** A new message scrolls into view only if the user is not reading earlier ones. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function DayDivider({ label }: { label: string }) {
  const ruleStyle = [styles.rule, { backgroundColor: useColors().border }];
  return (
    <Row gap="md" padding="md">
      <View style={ruleStyle} />
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View style={ruleStyle} />
    </Row>
  );
}

function EmptyThread({ thread: { title, peer } }: { thread: Thread }) {
  return (
    <EmptyState
      illustration={<Icon name="message-text-outline" size={56} />}
      title="Say hello"
      message={
        peer ? `This chat is between you and ${title}.` : `Everyone in ${title} can read this chat.`
      }
    />
  );
}

interface MessageListProps {
  thread: Thread;
  query: UseInfiniteQueryResult<Message[]>;
  /** Shown below the latest message, also while the messages cannot be loaded. */
  children: ReactNode;
  ref: Ref<FlatList<Message>>;
}

export function MessageList({ thread, query, children, ref }: MessageListProps) {
  const now = useNow(MINUTE_MS);
  const timeZone = useServices().clock.getTimeZone();
  const [expandedId, setExpandedId] = useState<string | null>(null);

  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>) {
    const previous = query.data?.[index + 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, message.sentAt, timeZone);
    const isExpanded = message.id === expandedId;
    return (
      <View>
        {startsDay && <DayDivider label={formatDay(message.sentAt, now, timeZone)} />}
        <MessageRow
          message={message}
          showsSender={!thread.peer && (startsDay || previous.sender.id !== message.sender.id)}
          isExpanded={isExpanded}
          onPress={() => setExpandedId(isExpanded ? null : message.id)}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={query.data}
      renderItem={renderMessage}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onEndReached={() => loadNextPage(query)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View>{children}</View>}
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        <QueryState query={query}>
          {(messages) =>
            messages.length === 0 ? (
              <EmptyThread thread={thread} />
            ) : (
              <NextPageButton query={query} />
            )
          }
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.md },
  footer: { flexGrow: 1 },
  rule: { flex: 1, height: 1 },
});
