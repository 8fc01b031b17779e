import type { PhotoSize } from '@boat-logging/core/photos/photo';
import { useMemo } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { observePhotoUri } from './queries';

interface PhotoImageProps {
  photoId: string;
  /** A thumbnail is cropped to fill its frame. A full photo is fitted inside it. */
  size: PhotoSize;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ photoId, size, style }: PhotoImageProps) {
  const uri = useQuery(
    observePhotoUri,
    useMemo(() => ({ photoId, size }), [photoId, size]),
  );
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          aria-label="Photo"
          source={{ uri }}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-sync-outline" color="controlBorder" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
