import type { TrackSegment } from '@boat-logging/core/track/types';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useObservable } from '../../hooks/use-observable';
import { useServices } from '../../hooks/use-runtime';
import type { MapProps } from '../../services/tile-map';
import { IconButton } from '../../ui/icon-button';
import { getSpeedBandColor, radius, space, useColors } from '../../ui/theme';
import { GridChartMap } from './grid-chart-map';

const NO_INSETS = { top: 0, bottom: 0 };

interface TrackMapProps extends Omit<MapProps, 'insets'> {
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

  const getSegmentColor = useCallback(
    ({ isGap, speedBand }: TrackSegment) =>
      isGap || speedBand === undefined ? colors.accent : getSpeedBandColor(colors, speedBand),
    [colors],
  );

  const canShowTiles = TileMap !== null && isOnline;
  const showsTiles = canShowTiles && mode === 'tiles';
  return (
    <View style={[styles.map, { backgroundColor: colors.water }, style]}>
      {showsTiles ? (
        <TileMap
          key={cameraResetCount}
          {...content}
          insets={NO_INSETS}
          getSegmentColor={getSegmentColor}
          onTileError={() => setMode('tileError')}
        />
      ) : (
        <GridChartMap {...content} insets={NO_INSETS} />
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
