import type { Post } from '@boat-logging/core/feed/post';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { Button } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Row } from '../../ui/layout';
import { ReportButton } from '../moderation/report-button';
import { MessageButton } from '../profiles/message-button';
import { deletePost } from './actions';

export function PostActions({ post: { id, author } }: { post: Post }) {
  const account = useAccount();
  if (author.id !== account.userId) {
    return (
      <Row gap="sm">
        <MessageButton userId={author.id} style={styles.button} />
        <ReportButton target={{ kind: 'post', id }} style={styles.button} />
      </Row>
    );
  }
  return (
    <Row gap="sm">
      <Button
        label="Edit"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => router.push(`/posts/${id}/edit`)}
        style={styles.button}
      />
      <ConfirmActionButton
        label="Delete"
        icon="trash-can-outline"
        variant="destructive"
        confirmation={{
          title: 'Delete this post?',
          message: "It leaves everyone's feed. This can't be undone.",
          confirmLabel: 'Delete post',
        }}
        runAction={() => deletePost(account, id)}
        successMessage="Post deleted"
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
