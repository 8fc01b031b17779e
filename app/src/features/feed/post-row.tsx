import type { Post } from '@boat-logging/core/feed/post';
import { formatPostTime } from '@boat-logging/core/feed/post-time';
import { getProfileName } from '@boat-logging/core/profiles/profile';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useServices } from '../../hooks/use-runtime';
import { IconButton } from '../../ui/icon-button';
import { IconLabel } from '../../ui/icon-label';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useColors } from '../../ui/theme';
import { ProfileLink } from '../profiles/profile-link';
import { PostActions } from './post-actions';
import { PostPhotos } from './post-photos';
import { SharePostButton } from './share-post-button';

export function PostRow({ post, now }: { post: Post; now: number }) {
  const colors = useColors();
  const { clock } = useServices();
  const actions = useDisclosure();
  const { author, group, body, photos } = post;
  const time = formatPostTime(post.createdAt, now, clock.getTimeZone());
  const timeLabel = post.editedAt === null ? time : `${time} · Edited`;

  return (
    <Column
      role="article"
      gap="sm"
      style={[styles.post, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Row style={styles.header}>
        <ProfileLink profile={author} caption={timeLabel} />
        <SharePostButton post={post} />
        <IconButton
          label={actions.isOpen ? 'Hide actions' : 'More actions'}
          icon={actions.isOpen ? 'chevron-up' : 'dots-horizontal'}
          color="accent"
          onPress={actions.isOpen ? actions.close : actions.open}
        />
      </Row>
      {actions.isOpen && <PostActions post={post} />}
      {group && <IconLabel icon="account-group-outline" text={`To ${group.name}`} />}
      {body !== '' && <Text selectable>{body}</Text>}
      {photos.length > 0 && <PostPhotos photos={photos} caption={getProfileName(author)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { padding: space.lg, paddingTop: space.md, borderBottomWidth: 1 },
  header: { marginRight: -space.md },
});
