import type { PhotoSize } from '@boat-logging/core/photos/photo';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useQuery } from '../../hooks/use-observable';
import { Icon } from '../../ui/icon';
import { observeLargestUri, observeThumbnailUri } from './queries';

interface PhotoImageProps {
  photoId: string;
  size: PhotoSize;
  /** Fills the frame instead of fitting inside it. The default for a thumbnail. */
  isCropped?: boolean;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({
  photoId,
  size,
  isCropped = size === 'thumbnail',
  style,
}: PhotoImageProps) {
  const uri = useQuery(size === 'full' ? observeLargestUri : observeThumbnailUri, photoId);
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          aria-label="Photo"
          source={{ uri }}
          resizeMode={isCropped ? 'cover' : 'contain'}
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
