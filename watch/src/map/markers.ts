import { formatBearing } from '@boat-logging/core/format/coordinates';
import type { SceneMarker } from '@boat-logging/core/sharing/map-scene';
import * as Leaflet from 'leaflet';

const MARKER_NAMES: Record<SceneMarker['kind'], string> = {
  boat: 'Boat',
  lastKnown: 'Last known position',
  start: 'Start of the track',
  end: 'End of the track',
};

function renderShapes({ kind, cogDeg }: SceneMarker): string {
  const dot = '<circle r="7"/>';
  if (kind === 'start' || kind === 'end') return dot;
  const shape =
    cogDeg === null ? dot : `<path d="M0-13L9 10L0 5L-9 10Z" transform="rotate(${cogDeg})"/>`;
  return `<circle class="halo" r="20"/>${shape}`;
}

export function createMarker(marker: SceneMarker): Leaflet.Marker {
  const { kind, position, cogDeg } = marker;
  const name = MARKER_NAMES[kind] + (cogDeg === null ? '' : `, heading ${formatBearing(cogDeg)}`);
  const icon = Leaflet.divIcon({
    className: `marker marker-${kind}`,
    iconSize: [44, 44],
    html: `<svg viewBox="-22 -22 44 44" role="img" aria-label="${name}">${renderShapes(marker)}</svg>`,
  });
  const zIndexOffset = kind === 'start' ? 0 : 1000;
  return Leaflet.marker(position, { icon, zIndexOffset, interactive: false, keyboard: false });
}
