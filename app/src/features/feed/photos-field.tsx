import { POST_MAX_PHOTO_COUNT } from '@boat-logging/core/feed/post';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useAction } from '../../hooks/use-action';
import { useDisclosure } from '../../hooks/use-disclosure';
import { logFailure } from '../../runtime/log-failure';
import { Field } from '../../ui/form/field';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, space, TOUCH_TARGET, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from '../photos/photo-image';
import { PhotoSourceSheet } from '../photos/photo-source-sheet';
import {
  addDraftPhotos,
  getRemainingPhotoCount,
  recoverDraftPhotos,
  removeDraftPhoto,
} from './draft-photos';
import type { PostDraft } from './drafts';

export function PhotosField({ draft }: { draft: PostDraft }) {
  const account = useAccount();
  const colors = useColors();
  const sheet = useDisclosure();
  const [removePhoto] = useAction((id: string) => removeDraftPhoto(account, draft, id));
  const recoverPhotos = useEffectEvent(() => recoverDraftPhotos(account, draft));

  useEffect(() => {
    recoverPhotos().catch(logFailure('recoverDraftPhotos'));
  }, []);

  return (
    <Field label="Photos" hint={`${draft.photos.length} of ${POST_MAX_PHOTO_COUNT}`}>
      <Row style={styles.grid}>
        {draft.photos.map(({ id }, index) => (
          <View key={id} style={styles.cell}>
            <PhotoImage
              photoId={id}
              size="thumbnail"
              style={[styles.tile, { backgroundColor: colors.water }]}
            />
            <Touchable
              label={`Remove photo ${index + 1}`}
              onPress={() => removePhoto(id)}
              style={styles.removeButton}
            >
              <View style={[styles.removeIcon, { backgroundColor: colors.panel }]}>
                <Icon name="close" color="onPanel" size={18} />
              </View>
            </Touchable>
          </View>
        ))}
        {getRemainingPhotoCount(draft) > 0 && (
          <View style={styles.cell}>
            <Touchable
              label="Add photos"
              onPress={sheet.open}
              style={[styles.tile, styles.addTile, { borderColor: colors.controlBorder }]}
            >
              <Icon name="camera-plus-outline" color="accent" />
              <Text variant="caption" color="accent">
                Add
              </Text>
            </Touchable>
          </View>
        )}
      </Row>
      {sheet.isOpen && (
        <PhotoSourceSheet
          pickPhotos={(source) => addDraftPhotos(account, draft, source)}
          onClose={sheet.close}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  tile: { aspectRatio: 4 / 3, borderRadius: radius.control },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.sm,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: space.xs, borderRadius: radius.control },
});
