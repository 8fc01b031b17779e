import type { TrackSegment } from '@boat-logging/core/track/types';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import type { MapProps } from '../../services/tile-map';
import { IconButton } from '../../ui/icon-button';
import { radius, space, useColors } from '../../ui/theme';
import { GridChartMap } from './grid-chart-map';
import { addNameTags } from './name-tags';
import { createTrackLines } from './track-lines';

/** New name tags refit the camera, which reports its scale again. Rounding ends that cycle. */
const roundScale = (pointsPerDegree: number) => Number(pointsPerDegree.toPrecision(2));

interface TrackMapProps extends MapProps {
  style: StyleProp<ViewStyle>;
}

/** Shows map tiles while they can be loaded, and the grid chart otherwise or on request. */
export function TrackMap({ style, ...content }: TrackMapProps) {
  const colors = useColors();
  const { TileMap, network } = useServices();
  const isOnline = useObservable(network.isOnline$);
  const [mode, setMode] = useState<'tiles' | 'grid' | 'tileError'>('tiles');
  // Remounting makes the map fit its content again after the user has panned it.
  const [cameraResetCount, setCameraResetCount] = useState(0);

  // A connectivity change is the only sign that tiles may load again.
  useEffect(() => {
    const subscription = network.isOnline$.subscribe(() =>
      setMode((current) => (current === 'tileError' ? 'tiles' : current)),
    );
    return () => subscription.unsubscribe();
  }, [network]);

  const createLines = useCallback(
    (segments: TrackSegment[]) => createTrackLines(segments, colors),
    [colors],
  );
  const [tileScale, setTileScale] = useState(0);
  const tileMarkers = useMemo(
    () => addNameTags(content.markers, tileScale),
    [content.markers, tileScale],
  );

  const canShowTiles = TileMap !== null && isOnline;
  const showsTiles = canShowTiles && mode === 'tiles';
  return (
    <View style={[styles.map, { backgroundColor: colors.water }, style]}>
      {showsTiles ? (
        <TileMap
          key={cameraResetCount}
          {...content}
          markers={tileMarkers}
          createLines={createLines}
          onScaleChange={(pointsPerDegree) => setTileScale(roundScale(pointsPerDegree))}
          onTileError={() => setMode('tileError')}
        />
      ) : (
        <GridChartMap {...content} />
      )}
      {canShowTiles && (
        <View style={[styles.toggle, { backgroundColor: colors.panel }]}>
          <IconButton
            label={showsTiles ? 'Show grid chart' : 'Show map'}
            icon={showsTiles ? 'grid' : 'map-outline'}
            onPress={() => setMode(showsTiles ? 'grid' : 'tiles')}
          />
          {showsTiles && (
            <IconButton
              label="Recentre map"
              icon="crosshairs-gps"
              onPress={() => setCameraResetCount(cameraResetCount + 1)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  toggle: { position: 'absolute', top: space.xl, right: space.sm, borderRadius: radius.control },
});
