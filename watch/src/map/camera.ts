import type { LatLon } from '@boat-logging/core/sharing/map-scene';
import * as Leaflet from 'leaflet';

const FIT_OPTIONS: Leaflet.FitBoundsOptions = {
  // Clears the zoom buttons and the scale bar.
  padding: [76, 48],
  // Keeps shoreline and place names in view around a single position.
  maxZoom: 13,
  animate: false,
};

/** Keeps the positions in view until the watcher moves the map, and then offers "Recentre". */
export function addCamera(map: Leaflet.Map) {
  let positions: LatLon[] = [];
  let isFitting = false;
  const recentreButton = Leaflet.DomUtil.create('button', 'recentre', map.getContainer());
  recentreButton.textContent = 'Recentre';
  recentreButton.hidden = true;

  function updateView(): void {
    isFitting = true;
    if (recentreButton.hidden && positions.length > 0) map.fitBounds(positions, FIT_OPTIONS);
    isFitting = false;
  }

  Leaflet.DomEvent.disableClickPropagation(recentreButton);
  recentreButton.addEventListener('click', () => {
    recentreButton.hidden = true;
    updateView();
  });
  map.on('resize', updateView);
  map.on('movestart', () => {
    if (!isFitting && positions.length > 0) recentreButton.hidden = false;
  });

  return {
    followPositions(newPositions: LatLon[]): void {
      positions = newPositions;
      updateView();
    },
  };
}
