import { layoutNameTags, NAME_TAG, type NameTag } from '@boat-logging/core/chart/name-tags';
import { createProjection, unwrapCoordinates } from '@boat-logging/core/chart/projection';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/tile-map';
import { Text } from '../../ui/text';
import { fonts, radius, useColors } from '../../ui/theme';

/** Android clips a marker to its square, so the square holds the widest tag. */
const TAGGED_MARKER_SIZE = NAME_TAG.maxWidth;
const TAG_INSET = TAGGED_MARKER_SIZE / 2 + NAME_TAG.offset;

function TaggedIcon({ marker, side }: { marker: MapMarker; side: NameTag['side'] }) {
  const colors = useColors();
  return (
    <View style={styles.marker}>
      {marker.icon}
      <View style={[styles.tag, styles[side], { backgroundColor: colors.text }]}>
        <Text color="surface" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {marker.name}
        </Text>
      </View>
    </View>
  );
}

/** Draws each marker's name into its icon, on the side that `tags` gives at the same index. */
export function addNameTags(markers: MapMarker[], tags: (NameTag | null)[]): MapMarker[] {
  return markers.map((marker, index) => {
    const side = tags[index]?.side;
    if (!side) return marker;
    return {
      ...marker,
      icon: <TaggedIcon marker={marker} side={side} />,
      size: TAGGED_MARKER_SIZE,
    };
  });
}

/** Returns `markers` itself if none has a name, so that a zoom does not redraw them. */
export function addNameTagsAtScale(markers: MapMarker[], pointsPerDegree: number): MapMarker[] {
  const centre = markers.find(({ name }) => name !== undefined)?.position;
  if (!centre) return markers;
  const { project } = createProjection(centre, pointsPerDegree);
  const points = markers.map(({ position }) => project(unwrapCoordinates(position, centre.lon)));
  const names = markers.map(({ name }) => name);
  return addNameTags(markers, layoutNameTags(points, names));
}

const styles = StyleSheet.create({
  marker: {
    width: TAGGED_MARKER_SIZE,
    height: TAGGED_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tag: {
    position: 'absolute',
    maxWidth: NAME_TAG.maxWidth,
    paddingHorizontal: NAME_TAG.padding,
    borderRadius: radius.control,
  },
  below: { top: TAG_INSET },
  above: { bottom: TAG_INSET },
  name: { fontFamily: fonts.display, fontSize: 13, lineHeight: NAME_TAG.height },
});
