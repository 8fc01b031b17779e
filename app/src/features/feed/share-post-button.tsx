import type { Post } from '@boat-logging/core/feed/post';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { radius } from '../../ui/theme';
import { PhotoImage } from '../photos/photo-image';
import { sharePostPhoto, sharePostText } from './actions';

/** The system's share sheet takes either text or one file, so a post with photos asks which. */
export function SharePostButton({ post }: { post: Post }) {
  const account = useAccount();
  const sheet = useDisclosure();
  // The sheet closes afterwards: iOS cannot present the share sheet while a modal is closing.
  const [shareText] = useAction(() => sharePostText(account, post).finally(sheet.close));
  const [sharePhoto, isSharingPhoto] = useAction((photoId: string) =>
    sharePostPhoto(account, photoId).finally(sheet.close),
  );
  const options = (
    <>
      {post.body !== '' && (
        <ListRow
          title="The text"
          leading={
            <View style={styles.preview}>
              <Icon name="text" color="accent" />
            </View>
          }
          onPress={shareText}
        />
      )}
      {post.photos.map(({ id }, index) => (
        <ListRow
          key={id}
          title={`Photo ${index + 1}`}
          leading={<PhotoImage photoId={id} size="thumbnail" style={styles.preview} />}
          onPress={() => sharePhoto(id)}
        />
      ))}
    </>
  );

  return (
    <>
      <Button
        label="Share"
        icon="share-variant-outline"
        variant="plain"
        onPress={post.photos.length === 0 ? shareText : sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="What to share" onClose={sheet.close}>
          {isSharingPhoto ? <LoadingState message="Preparing the photo" /> : options}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
