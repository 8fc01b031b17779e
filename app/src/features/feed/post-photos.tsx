import type { PhotoReference } from '@boat-logging/core/photos/photo';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { radius, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from '../photos/photo-image';
import { PhotoViewer } from '../photos/photo-viewer';

const GUTTER = 2;

/** Up to three photos fill one row. More fill two, with the larger tiles on top. */
function splitIntoRows(photos: PhotoReference[]): PhotoReference[][] {
  if (photos.length <= 3) return [photos];
  const topCount = Math.floor(photos.length / 2);
  return [photos.slice(0, topCount), photos.slice(topCount)];
}

function getAspectRatio({ width, height }: PhotoReference, columnCount: number): number {
  if (columnCount === 1) return clamp(width / height, 1, 2);
  return columnCount === 2 ? 4 / 3 : 1;
}

export function PostPhotos({ photos, caption }: { photos: PhotoReference[]; caption: string }) {
  const colors = useColors();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <Column style={styles.grid}>
      {splitIntoRows(photos).map((row, rowIndex) => (
        <Row key={rowIndex} style={styles.row}>
          {row.map((photo) => (
            <Touchable
              key={photo.id}
              label={`Photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
              onPress={() => setOpenPhotoId(photo.id)}
              style={styles.tile}
            >
              <PhotoImage
                photoId={photo.id}
                size="thumbnail"
                style={{
                  aspectRatio: getAspectRatio(photo, row.length),
                  backgroundColor: colors.water,
                }}
              />
            </Touchable>
          ))}
        </Row>
      ))}
      {openPhotoId !== null && (
        <PhotoViewer
          photos={photos.map(({ id }) => ({ id, caption }))}
          initialPhotoId={openPhotoId}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GUTTER, borderRadius: radius.control, overflow: 'hidden' },
  row: { gap: GUTTER },
  tile: { flex: 1 },
});
