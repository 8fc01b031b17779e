import { StyleSheet } from 'react-native';
import type { MapMarker } from '../../services/tile-map';
import { TOUCH_TARGET, useColors } from '../../ui/theme';
import { PhotoImage } from './photo-image';

/** Small enough to leave the track and the place names beside it visible. */
const PIN_SIZE = 28;

function PhotoPin({ photoId }: { photoId: string }) {
  const colors = useColors();
  return (
    <PhotoImage
      photoId={photoId}
      size="thumbnail"
      style={[styles.pin, { borderColor: colors.text, backgroundColor: colors.surface }]}
    />
  );
}

export function createPhotoMarker(marker: Omit<MapMarker, 'icon' | 'size'>): MapMarker {
  return { ...marker, icon: <PhotoPin photoId={marker.id} />, size: TOUCH_TARGET };
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    margin: (TOUCH_TARGET - PIN_SIZE) / 2,
    borderWidth: 2,
    borderRadius: PIN_SIZE / 2,
  },
});
