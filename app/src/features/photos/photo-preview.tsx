import type { PhotoReference } from '@boat-logging/core/photos/photo';
import { clamp } from 'es-toolkit/math';
import { useQuery } from '../../hooks/use-observable';
import { IconLabel } from '../../ui/icon-label';
import { Column } from '../../ui/layout';
import { radius, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from './photo-image';
import { observePhotoUploads } from './queries';

const ASPECT_RATIO = { min: 1, max: 2 };

export function PhotoPreview({ photo, onPress }: { photo: PhotoReference; onPress: () => void }) {
  const colors = useColors();
  const upload = useQuery(observePhotoUploads)?.find(({ photoId }) => photoId === photo.id);
  const aspectRatio = clamp(photo.width / photo.height, ASPECT_RATIO.min, ASPECT_RATIO.max);
  return (
    <Column gap="xs">
      <Touchable label="Open photo" onPress={onPress}>
        <PhotoImage
          photoId={photo.id}
          size="thumbnail"
          style={{ aspectRatio, borderRadius: radius.control, backgroundColor: colors.background }}
        />
      </Touchable>
      {upload && (
        <IconLabel
          icon="cloud-upload-outline"
          text={upload.error ?? 'Waiting to upload'}
          color={upload.error === null ? 'textMuted' : 'alert'}
        />
      )}
    </Column>
  );
}
