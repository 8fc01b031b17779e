import './leaflet-map.css';
import type { MapMarker, TileMap, TileMapProps } from '@boat-logging/app/src/services/tile-map';
import { unwrapCoordinates, unwrapSegments } from '@boat-logging/core/chart/projection';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import * as Leaflet from 'leaflet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
} from 'react';
import type { TileSource } from '../../server/dev-api';
import { convertToLatLng, MarkerLayer, TileLayer, TrackLayer } from './leaflet-layers';

const CAMERA_PADDING = 48;
/** Keeps some shoreline in view around a single position. */
const MAX_FITTED_ZOOM = 14;
const CURSOR_Z_INDEX_OFFSET = 1000;

// The z-index keeps Leaflet's panes below the views that the app draws over the map.
const CONTAINER_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  zIndex: 0,
  background: 'none',
};

export function createLeafletMap(tileSource: TileSource): TileMap {
  return function LeafletMap(props) {
    const [map, setMap] = useState<Leaflet.Map | null>(null);
    const attachMap = useCallback((container: HTMLDivElement) => {
      // A zoom animation that outlives its map throws.
      const createdMap = Leaflet.map(container, { zoomControl: false, zoomAnimation: false });
      createdMap.attributionControl.setPrefix(false);
      const resizeObserver = new ResizeObserver(() => createdMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(createdMap);
      return () => {
        resizeObserver.disconnect();
        createdMap.remove();
      };
    }, []);

    return (
      <>
        <div ref={attachMap} role="region" aria-label="Map" style={CONTAINER_STYLE} />
        {map && <MapContent {...props} map={map} tileSource={tileSource} />}
      </>
    );
  };
}

function unwrapMarker(marker: MapMarker, referenceLon: number): MapMarker {
  return { ...marker, position: unwrapCoordinates(marker.position, referenceLon) };
}

interface MapContentProps extends TileMapProps {
  map: Leaflet.Map;
  tileSource: TileSource;
}

function MapContent({
  map,
  tileSource,
  cursor,
  createLines,
  onScaleChange,
  onTileError,
  ...content
}: MapContentProps) {
  // Leaflet accepts longitudes beyond ±180°, which keeps an antimeridian crossing short.
  const segments = useMemo(() => unwrapSegments(content.segments), [content.segments]);
  const referenceLon = (segments[0]?.coordinates[0] ?? content.markers[0]?.position)?.lon ?? 0;
  const markers = useMemo(
    () => content.markers.map((marker) => unwrapMarker(marker, referenceLon)),
    [content.markers, referenceLon],
  );
  const fittedPositions = useMemo(
    () => [
      ...segments.flatMap(({ coordinates }) => coordinates),
      ...markers.map(({ position }) => position),
    ],
    [segments, markers],
  );

  useFittedCamera(map, fittedPositions);
  useScaleListener(map, onScaleChange);

  return (
    <>
      <TileLayer map={map} tileSource={tileSource} onTileError={onTileError} />
      <TrackLayer map={map} segments={segments} createLines={createLines} />
      {markers.map((marker) => (
        <MarkerLayer key={marker.id} map={map} {...marker} />
      ))}
      {cursor && (
        <MarkerLayer
          map={map}
          {...unwrapMarker(cursor, referenceLon)}
          zIndexOffset={CURSOR_Z_INDEX_OFFSET}
        />
      )}
    </>
  );
}

function useScaleListener(map: Leaflet.Map, onScaleChange: TileMapProps['onScaleChange']): void {
  const reportScale = useEffectEvent(() =>
    onScaleChange(Leaflet.CRS.EPSG3857.scale(map.getZoom()) / 360),
  );
  useEffect(() => {
    const handleZoomEnd = () => reportScale();
    map.whenReady(handleZoomEnd).on('zoomend', handleZoomEnd);
    return () => {
      map.off('zoomend', handleZoomEnd);
    };
  }, [map]);
}

/** Keeps `positions` in view until the user pans or zooms. */
function useFittedCamera(map: Leaflet.Map, positions: Coordinates[]): void {
  const hasUserMovedRef = useRef(false);

  useEffect(() => {
    let isFitting = false;

    function fitCamera() {
      // A map on a hidden screen has no size.
      if (hasUserMovedRef.current || map.getSize().x === 0) return;
      isFitting = true;
      if (positions.length === 0) {
        map.fitWorld({ animate: false });
      } else {
        map.fitBounds(Leaflet.latLngBounds(positions.map(convertToLatLng)), {
          padding: [CAMERA_PADDING, CAMERA_PADDING],
          maxZoom: MAX_FITTED_ZOOM,
          animate: false,
        });
      }
      isFitting = false;
    }

    function handleCameraMove() {
      if (!isFitting) hasUserMovedRef.current = true;
    }

    const handlers = {
      resize: fitCamera,
      dragstart: handleCameraMove,
      zoomstart: handleCameraMove,
    };
    map.on(handlers);
    fitCamera();
    return () => {
      map.off(handlers);
    };
  }, [map, positions]);
}
