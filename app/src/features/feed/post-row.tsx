import type { Post } from '@boat-logging/core/feed/post';
import { formatPostTime } from '@boat-logging/core/feed/post-time';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useDisclosure } from '../../hooks/use-disclosure';
import { IconLabel } from '../../ui/icon-label';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { MoreButton } from '../community/more-button';
import { MessageButton } from '../profiles/message-button';
import { ProfileLink } from '../profiles/profile-link';
import { PostActions } from './post-actions';
import { PostPhotos } from './post-photos';
import { SharePostButton } from './share-post-button';

export function PostRow({ post, now }: { post: Post; now: number }) {
  const colors = useColors();
  const { userId, services } = useAccount();
  const actions = useDisclosure();
  const { author, group, body, photos } = post;
  const time = formatPostTime(post.createdAt, now, services.clock.getTimeZone());
  const details = post.editedAt === null ? [time] : [time, 'Edited'];

  return (
    <Column
      role="article"
      style={[styles.post, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Column gap="sm" style={styles.text}>
        <Row style={styles.header}>
          <ProfileLink profile={author} details={details} />
          <MoreButton disclosure={actions} />
        </Row>
        {actions.isOpen && <PostActions post={post} onClose={actions.close} />}
        {group && <IconLabel icon="account-group-outline" text={`To ${group.name}`} />}
        {body !== '' && <Text selectable>{body}</Text>}
      </Column>
      {photos.length > 0 && (
        <Column style={styles.photos}>
          <PostPhotos photos={photos} caption={getProfileName(author)} />
        </Column>
      )}
      <Row isWrapping style={styles.footer}>
        {author.id !== userId && <MessageButton peer={author} variant="plain" />}
        <SharePostButton post={post} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { marginBottom: space.sm, borderBottomWidth: 1 },
  text: { paddingHorizontal: space.lg, paddingTop: space.md },
  header: { marginRight: -space.md },
  photos: { marginTop: space.md },
  footer: { paddingHorizontal: space.xs },
});
