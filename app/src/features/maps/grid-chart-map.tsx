import type { Point } from '@boat-logging/core/chart/geometry';
import { layoutGridChart } from '@boat-logging/core/chart/grid-chart';
import { NAME_TAG, type NameTag } from '@boat-logging/core/chart/name-tags';
import { useMemo, useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useUser } from '../../hooks/use-account';
import type { MapMarker, MapProps } from '../../services/tile-map';
import { Touchable } from '../../ui/touchable';
import { useGazetteer } from '../places/use-gazetteer';
import { GridChartDrawing } from './grid-chart-drawing';
import { NameTagView } from './name-tags';

function ChartMarker({ marker, point }: { marker: MapMarker; point: Point }) {
  const { accessibilityLabel, icon, size, onPress } = marker;
  const style = {
    position: 'absolute',
    left: point.x - size / 2,
    top: point.y - size / 2,
  } as const;
  return onPress ? (
    <Touchable label={accessibilityLabel} onPress={onPress} style={style}>
      {icon}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={accessibilityLabel} style={style}>
      {icon}
    </View>
  );
}

/** Hidden from screen readers, since its marker has the same name and action. */
function ChartNameTag({ marker, tag }: { marker: MapMarker; tag?: NameTag | null }) {
  if (!tag) return null;
  const { left, right, top } = tag.bounds;
  const { maxWidth: width, height } = NAME_TAG;
  const frame = { left: (left + right - width) / 2, top, width, height };
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={marker.onPress}
      style={{ position: 'absolute', alignItems: 'center', ...frame }}
    >
      <NameTagView name={marker.name} />
    </Pressable>
  );
}

function SizedChart({
  segments,
  markers,
  cursor,
  width,
  height,
}: MapProps & { width: number; height: number }) {
  const { units } = useUser();
  const gazetteer = useGazetteer();
  const chart = useMemo(() => {
    const positions = markers.map((marker) => marker.position);
    const names = markers.map((marker) => marker.name);
    return layoutGridChart({ segments, positions, names, width, height, units, gazetteer });
  }, [segments, markers, width, height, units, gazetteer]);

  return (
    <>
      <GridChartDrawing chart={chart} width={width} height={height} />
      {markers.map((marker) => (
        <ChartMarker key={marker.id} marker={marker} point={chart.project(marker.position)} />
      ))}
      {markers.map((marker, index) => (
        <ChartNameTag key={marker.id} marker={marker} tag={chart.nameTags[index]} />
      ))}
      {cursor && <ChartMarker marker={cursor} point={chart.project(cursor.position)} />}
    </>
  );
}

/** The map that needs no tiles. Fills its parent. */
export function GridChartMap(props: MapProps) {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      role="group"
      aria-label="Grid chart"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && layout.height > 0 && (
        <SizedChart {...props} width={layout.width} height={layout.height} />
      )}
    </View>
  );
}
