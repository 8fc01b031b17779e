import { SECOND_MS } from '@boat-logging/core/time/durations';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import MapView from 'react-native-maps';
import type { TileMapProps } from '../services/tile-map';
import { getContentRegion, getPointsPerDegree, type Size } from './tile-map-geometry';
import { TileMapOverlays } from './tile-map-overlays';

const TILE_TIMEOUT_MS = 20 * SECOND_MS;

export function TileMap(props: TileMapProps) {
  // Google Maps reads the colour scheme only when its view is created.
  return <NativeMap key={useColorScheme()} {...props} />;
}

function NativeMap({
  segments,
  markers,
  cursor,
  createLines,
  onScaleChange,
  onTileError,
}: TileMapProps) {
  const mapRef = useRef<MapView>(null);
  const hasUserMovedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const cancelTileTimeout = useTileTimeout(onTileError);

  useEffect(() => {
    if (!isReady || hasUserMovedRef.current) return;
    const positions = markers.map((marker) => marker.position);
    const region = getContentRegion(segments, positions, size);
    if (region) mapRef.current?.setRegion(region);
  }, [isReady, segments, markers, size]);

  function stopFittingCamera() {
    hasUserMovedRef.current = true;
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={cancelTileTimeout}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) stopFittingCamera();
      }}
      onRegionChangeComplete={(region) => onScaleChange(getPointsPerDegree(region, size))}
      // Apple Maps never sets `isGesture`.
      onPanDrag={stopFittingCamera}
      onDoublePress={stopFittingCamera}
    >
      <TileMapOverlays
        segments={segments}
        markers={markers}
        cursor={cursor}
        createLines={createLines}
      />
    </MapView>
  );
}

/**
 * Neither provider reports a tile error. Google Maps reports success, so on Android failure is
 * inferred from a timeout. Returns the function that cancels it.
 */
function useTileTimeout(onTimeout: () => void): () => void {
  const [isLoading, setIsLoading] = useState(Platform.OS === 'android');
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isLoading) return;
    const timeout = setTimeout(() => handleTimeout(), TILE_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoading]);

  return () => setIsLoading(false);
}
