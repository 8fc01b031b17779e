import { Fragment, useEffect, useMemo, useRef, useState, type ComponentRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline } from 'react-native-maps';
import type { MapMarker, TileMapProps } from '../services/tile-map';
import { convertToLatLng, splitAtAntimeridian } from './tile-map-geometry';

// Android measures the dash pattern in pixels, and iOS in points.
const DASH_LENGTH = Platform.OS === 'android' ? PixelRatio.getPixelSizeForLayoutSize(6) : 6;
const GAP_DASH_PATTERN = [DASH_LENGTH, DASH_LENGTH];
const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_REDRAW_DELAY_MS = 250;
const MAX_REDRAW_DELAY_MS = 8000;

type TileMapOverlaysProps = Pick<TileMapProps, 'segments' | 'markers' | 'cursor' | 'createLines'>;

export function TileMapOverlays({ segments, markers, cursor, createLines }: TileMapOverlaysProps) {
  const polylines = useMemo(
    () =>
      createLines(segments.flatMap(splitAtAntimeridian))
        .filter(({ coordinates }) => coordinates.length > 1)
        .map((line) => ({ ...line, coordinates: line.coordinates.map(convertToLatLng) })),
    [segments, createLines],
  );

  // On Android, inserting a child overwrites the map's reference to the child at that index
  // (`safeAddFeature` in MapView.java). Remounting all children makes every insertion an append.
  // Fabric orders the native children by `zIndex`, so that is each child's index when it mounts.
  const childListKey = [
    ...polylines.map(({ isGap }) => isGap),
    ...markers.map(({ id }) => id).sort(),
  ].join();

  return (
    <Fragment key={childListKey}>
      {polylines.map(({ isGap, color, width, coordinates }, index) => (
        <Polyline
          key={index}
          coordinates={coordinates}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
          lineCap={isGap ? 'butt' : 'round'}
          lineDashPattern={isGap ? GAP_DASH_PATTERN : undefined}
        />
      ))}
      {markers.map((marker, index) => (
        <IconMarker
          key={getMarkerKey(marker)}
          {...marker}
          initialZIndex={polylines.length + index}
        />
      ))}
      {cursor && <IconMarker {...cursor} initialZIndex={polylines.length + markers.length} />}
    </Fragment>
  );
}

/** On iOS a marker's frame never shrinks (`layoutSubviews` in AIRMapMarker.m), so it is remounted. */
function getMarkerKey({ id, size }: MapMarker): string {
  return Platform.OS === 'ios' ? `${id}:${size}` : id;
}

function IconMarker({
  id,
  position,
  accessibilityLabel,
  icon,
  size,
  onPress,
  initialZIndex,
}: MapMarker & { initialZIndex: number }) {
  // A new `zIndex` would remove the marker and insert it between the other children.
  const [zIndex] = useState(initialZIndex);
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  // Android shows a bitmap of the children, which goes stale when only their content changes. It
  // is not told when a nested image loads, which can be minutes later, so the redraw repeats.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    let timer: ReturnType<typeof setTimeout>;
    function redrawMarker(nextDelayMs: number) {
      markerRef.current?.redraw();
      timer = setTimeout(
        () => redrawMarker(Math.min(2 * nextDelayMs, MAX_REDRAW_DELAY_MS)),
        nextDelayMs,
      );
    }
    redrawMarker(FIRST_REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [icon]);

  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={convertToLatLng(position)}
      anchor={CENTRE_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    >
      <View collapsable={false} style={{ width: size, height: size }}>
        {icon}
      </View>
    </Marker>
  );
}
