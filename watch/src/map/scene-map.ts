import 'leaflet/dist/leaflet.css';
import './scene-map.css';
import type { MapScene } from '@boat-logging/core/sharing/map-scene';
import * as Leaflet from 'leaflet';
import { addCamera } from './camera';
import { addGridChart } from './grid-chart';
import { createMarker } from './markers';

const MAP_OPTIONS: Leaflet.MapOptions = {
  center: [30, 0],
  zoom: 2,
  minZoom: 1,
  maxZoom: 18,
  zoomControl: false,
  // The grid chart is redrawn for each view, so it cannot follow an animated zoom.
  zoomAnimation: false,
};

export function createSceneMap(container: HTMLElement) {
  const map = Leaflet.map(container, MAP_OPTIONS);
  map.attributionControl.setPrefix(false);
  Leaflet.control.zoom({ position: 'bottomright' }).addTo(map);
  const gridChart = addGridChart(map);
  const camera = addCamera(map);
  const overlays = Leaflet.layerGroup().addTo(map);
  let tileLayer: Leaflet.TileLayer | undefined;
  let currentScene: MapScene | undefined;

  map.on('move resize', () => {
    // The container has no size while it is hidden, or once the share has ended.
    if (currentScene && container.clientWidth > 0) gridChart.drawScene(currentScene);
  });

  return {
    showScene(scene: MapScene): void {
      const { lines, markers, tileSource } = scene;
      container.hidden = markers.length === 0;
      if (container.hidden) return;
      currentScene = scene;
      // Leaflet has measured no size if the container was hidden until now.
      map.invalidateSize({ pan: false });
      camera.followPositions([
        ...lines.flatMap(({ positions }) => positions),
        ...markers.map(({ position }) => position),
      ]);
      gridChart.drawScene(scene);

      overlays.clearLayers();
      for (const { isGap, positions } of lines) {
        Leaflet.polyline(positions, {
          className: isGap ? 'track gap' : 'track',
          interactive: false,
        }).addTo(overlays);
      }
      for (const marker of markers) createMarker(marker).addTo(overlays);

      // Added after the camera has moved, so that no tile of the initial view is requested.
      if (tileSource) {
        tileLayer ??= Leaflet.tileLayer(tileSource.urlTemplate, {
          attribution: tileSource.attributionHtml,
        }).addTo(map);
      }
    },
  };
}
