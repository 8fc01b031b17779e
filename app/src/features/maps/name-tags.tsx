import { layoutNameTags, NAME_TAG, type NameTag } from '@boat-logging/core/chart/name-tags';
import { createProjection, unwrapCoordinates } from '@boat-logging/core/chart/projection';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { MapMarker } from '../../services/tile-map';
import { Text } from '../../ui/text';
import { fonts, radius, useColors } from '../../ui/theme';

/** Android clips a marker to its square, so the square holds the widest tag. */
const TAGGED_MARKER_SIZE = NAME_TAG.maxWidth;
const TAG_INSET = TAGGED_MARKER_SIZE / 2 + NAME_TAG.offset;

export function NameTagView({ name, style }: { name?: string; style?: ViewStyle }) {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.text }, style]}>
      <Text color="surface" numberOfLines={1} allowFontScaling={false} style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

function addNameTag(marker: MapMarker, { side }: NameTag): MapMarker {
  const icon = (
    <View style={styles.marker}>
      {marker.icon}
      <NameTagView name={marker.name} style={styles[side]} />
    </View>
  );
  return { ...marker, icon, size: TAGGED_MARKER_SIZE };
}

/**
 * Draws the names into the icons, for a tile map. Returns `markers` itself if none has a name, so
 * that a zoom does not redraw them.
 */
export function addNameTags(markers: MapMarker[], pointsPerDegree: number): MapMarker[] {
  const centre = markers.find(({ name }) => name !== undefined)?.position;
  if (!centre) return markers;
  const { project } = createProjection(centre, pointsPerDegree);
  const points = markers.map(({ position }) => project(unwrapCoordinates(position, centre.lon)));
  const names = markers.map(({ name }) => name);
  const tags = layoutNameTags(points, names);
  return markers.map((marker, index) => (tags[index] ? addNameTag(marker, tags[index]) : marker));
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
