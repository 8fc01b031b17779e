import type { Post } from '@boat-logging/core/feed/post';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { Button } from '../../ui/button';
import { ConfirmActionButton } from '../../ui/confirm-action-button';
import { Row } from '../../ui/layout';
import { SafetyActions } from '../moderation/safety-actions';
import { deletePost } from './actions';

export function PostActions({
  post: { id, author },
  onClose,
}: {
  post: Post;
  onClose: () => void;
}) {
  const account = useAccount();
  if (author.id !== account.userId) {
    return <SafetyActions profile={author} reportTarget={{ kind: 'post', id }} />;
  }
  return (
    <Row isWrapping gap="sm">
      <Button
        label="Edit"
        icon="pencil-outline"
        variant="secondary"
        onPress={() => {
          onClose();
          router.push(`/posts/${id}/edit`);
        }}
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
