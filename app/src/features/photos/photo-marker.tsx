import { StyleSheet } from 'react-native';
import type { MapMarker } from '../../services/tile-map';
import { radius, TOUCH_TARGET, useColors } from '../../ui/theme';
import { PhotoImage } from './photo-image';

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
  pin: { width: 38, height: 38, margin: 5, borderWidth: 2, borderRadius: radius.control },
});
