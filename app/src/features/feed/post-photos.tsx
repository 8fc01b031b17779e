import type { PhotoReference } from '@boat-logging/core/photos/photo';
import { clamp } from 'es-toolkit/math';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoImage } from '../photos/photo-image';
import { PhotoViewer } from '../photos/photo-viewer';

const GUTTER = 2;
/** The index of each row's first photo, by the number of photos. The largest tiles are on top. */
const ROW_START_INDEXES: Record<number, number[]> = {
  3: [0, 1],
  4: [0, 1],
  5: [0, 2],
  6: [0, 1, 3],
};

function splitIntoRows(photos: PhotoReference[]): PhotoReference[][] {
  const startIndexes = ROW_START_INDEXES[photos.length] ?? [0];
  return startIndexes.map((start, rowIndex) => photos.slice(start, startIndexes[rowIndex + 1]));
}

function getTopAspectRatio({ width, height }: PhotoReference, columnCount: number): number {
  return columnCount === 1 ? clamp(width / height, 1, 2) : 1;
}

export function PostPhotos({ photos, caption }: { photos: PhotoReference[]; caption: string }) {
  const colors = useColors();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  return (
    <Column style={styles.tiles}>
      {splitIntoRows(photos).map((row, rowIndex) => (
        <Row key={rowIndex} style={styles.tiles}>
          {row.map((photo) => (
            <Touchable
              key={photo.id}
              label={`Photo ${photos.indexOf(photo) + 1} of ${photos.length}`}
              onPress={() => setOpenPhotoId(photo.id)}
              style={styles.tile}
            >
              <PhotoImage
                photoId={photo.id}
                // A thumbnail has too few pixels for a tile of the top row.
                size={rowIndex === 0 ? 'full' : 'thumbnail'}
                isCropped
                style={{
                  aspectRatio: rowIndex === 0 ? getTopAspectRatio(photo, row.length) : 4 / 3,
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

const styles = StyleSheet.create({ tiles: { gap: GUTTER }, tile: { flex: 1 } });
