import { sortBy } from 'es-toolkit/array';
import { Fragment, useEffect, useMemo, useRef, type ComponentRef } from 'react';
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

  // A change of order alone must not change `childListKey`.
  const sortedMarkers = sortBy(markers, ['id']);
  // On Android, inserting a child overwrites the map's reference to the child at that index
  // (`safeAddFeature` in MapView.java). Remounting all children makes every insertion an append.
  const childListKey = [
    ...polylines.map(({ isGap }) => isGap),
    ...sortedMarkers.map(({ id }) => id),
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
      {sortedMarkers.map((marker) => (
        <IconMarker key={marker.id} {...marker} zIndex={markers.indexOf(marker)} />
      ))}
      {cursor && <IconMarker {...cursor} zIndex={markers.length} />}
    </Fragment>
  );
}

function IconMarker({
  id,
  position,
  accessibilityLabel,
  icon,
  size,
  onPress,
  zIndex,
}: MapMarker & { zIndex: number }) {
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
