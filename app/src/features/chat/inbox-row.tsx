import { formatMessagePreview, formatUnreadCount } from '@boat-logging/core/chat/message-labels';
import type { InboxEntry } from '@boat-logging/core/chat/routes';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { radius, space, useColors } from '../../ui/theme';
import { MemberBadge } from '../members/member-badge';
import { ProfileBadge } from '../profiles/profile-badge';
import { formatInboxTime, getThreadTitle } from './chat-labels';
import { openThread } from './open-chat';

function formatPreview({ peer, lastMessage }: InboxEntry, userId: string): string {
  const preview = formatMessagePreview(lastMessage);
  if (lastMessage.sender.id === userId) return `You: ${preview}`;
  return peer ? preview : `${getProfileName(lastMessage.sender)}: ${preview}`;
}

export function InboxRow({ entry, now }: { entry: InboxEntry; now: number }) {
  const colors = useColors();
  const { userId, services } = useAccount();
  const { id, peer, lastMessage, unreadCount } = entry;
  const title = getThreadTitle(entry);
  const preview = formatPreview(entry, userId);
  const time = formatInboxTime(lastMessage.sentAt, now, services.clock.getTimeZone());
  const isUnread = unreadCount > 0;
  const unreadColor = lastMessage.kind === 'assist' ? 'alert' : 'text';

  return (
    <ListRow
      title={title}
      leading={peer ? <ProfileBadge profile={peer} /> : <MemberBadge name={title} />}
      onPress={() => openThread(id, title)}
      trailing={
        <Column gap="xs" style={styles.trailing}>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={`${formatUnreadCount(unreadCount)} unread`}
              style={[styles.count, { backgroundColor: colors.signal }]}
            >
              <Text variant="label" color="onSignal" isCentered>
                {formatUnreadCount(unreadCount)}
              </Text>
            </View>
          )}
        </Column>
      }
    >
      <Text variant="caption" color={isUnread ? unreadColor : 'textMuted'} numberOfLines={2}>
        {preview}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: 'flex-start', alignItems: 'flex-end' },
  count: {
    minWidth: space.xl,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: radius.control,
  },
});
