import type { MapMarker, TileMapProps } from '@boat-logging/app/src/services/tile-map';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import * as Leaflet from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import type { TileSource } from '../../server/dev-api';

const GAP_DASH_PATTERN = '4 8';

interface LayerProps {
  map: Leaflet.Map;
}

export function convertToLatLng({ lat, lon }: Coordinates): Leaflet.LatLng {
  return Leaflet.latLng(lat, lon);
}

function useLayer(map: Leaflet.Map, layer: Leaflet.Layer): void {
  useEffect(() => {
    map.addLayer(layer);
    return () => {
      map.removeLayer(layer);
    };
  }, [map, layer]);
}

interface TileLayerProps extends LayerProps {
  tileSource: TileSource;
  onTileError: () => void;
}

export function TileLayer({ map, tileSource, onTileError }: TileLayerProps) {
  const layer = useMemo(
    () => Leaflet.tileLayer(tileSource.urlTemplate, { attribution: tileSource.attributionHtml }),
    [tileSource],
  );
  useLayer(map, layer);
  useEffect(() => {
    layer.on('tileerror', onTileError);
    return () => {
      layer.off('tileerror', onTileError);
    };
  }, [layer, onTileError]);
  return null;
}

type TrackLayerProps = LayerProps & Pick<TileMapProps, 'segments' | 'createLines'>;

export function TrackLayer({ map, segments, createLines }: TrackLayerProps) {
  const layer = useMemo(() => {
    const polylines = createLines(segments).map(({ coordinates, color, width, isGap }) =>
      Leaflet.polyline(coordinates.map(convertToLatLng), {
        color,
        weight: width,
        dashArray: isGap ? GAP_DASH_PATTERN : undefined,
        interactive: false,
      }),
    );
    return Leaflet.layerGroup(polylines);
  }, [segments, createLines]);
  useLayer(map, layer);
  return null;
}

/** A portal renders `icon`, so that it keeps the app's React context. */
export function MarkerLayer({
  map,
  position,
  size,
  icon,
  accessibilityLabel,
  onPress,
  zIndexOffset = 0,
}: LayerProps & MapMarker & { zIndexOffset?: number }) {
  const [container] = useState(() => document.createElement('div'));
  const layer = useMemo(() => {
    const divIcon = Leaflet.divIcon({ html: container, className: '', iconSize: [size, size] });
    return Leaflet.marker([0, 0], { icon: divIcon, keyboard: false, zIndexOffset });
  }, [container, size, zIndexOffset]);
  useEffect(() => {
    layer.setLatLng(convertToLatLng(position));
  }, [layer, position]);
  useLayer(map, layer);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={onPress}
      style={{ display: 'flex' }}
    >
      {icon}
    </div>,
    container,
  );
}
