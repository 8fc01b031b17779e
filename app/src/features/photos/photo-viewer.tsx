import { useRef, useState } from 'react';
import { FlatList, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderBar } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { MAX_CHROME_FONT_SCALE, useColors } from '../../ui/theme';
import { PhotoImage } from './photo-image';

const MAX_ZOOM_SCALE = 4;

interface PhotoViewerProps {
  photos: { id: string; caption: string }[];
  initialPhotoId: string;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialPhotoId, onClose }: PhotoViewerProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const list = useRef<FlatList>(null);
  const [initialIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex((photo) => photo.id === initialPhotoId),
    ),
  );
  const [index, setIndex] = useState(initialIndex);
  const showPhoto = (nextIndex: number) => list.current?.scrollToIndex({ index: nextIndex });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={onClose}
    >
      <HeaderBar>
        <IconButton label="Close" icon="close" onPress={onClose} />
        <Text
          role="heading"
          variant="heading"
          color="onPanel"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.flexible}
        >
          {photos[index]?.caption}
        </Text>
      </HeaderBar>
      <FlatList
        ref={list}
        data={photos}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, itemIndex) => ({
          index: itemIndex,
          length: width,
          offset: width * itemIndex,
        })}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.list}
        renderItem={({ item }: { item: { id: string } }) => (
          <ScrollView maximumZoomScale={MAX_ZOOM_SCALE}>
            <PhotoImage photoId={item.id} size="full" style={{ width, height }} />
          </ScrollView>
        )}
      />
      <View style={{ backgroundColor: colors.panel, paddingBottom: insets.bottom }}>
        {photos.length > 1 && (
          <Row padding="xs">
            <IconButton
              label="Previous photo"
              icon="chevron-left"
              isDisabled={index <= 0}
              onPress={() => showPhoto(index - 1)}
            />
            <Text
              color="onPanelMuted"
              isCentered
              style={styles.flexible}
            >{`${index + 1} of ${photos.length}`}</Text>
            <IconButton
              label="Next photo"
              icon="chevron-right"
              isDisabled={index >= photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  list: { flex: 1, backgroundColor: 'black' },
});
