import { createSquare } from '@boat-logging/core/chart/geometry';
import { layoutGraticule } from '@boat-logging/core/chart/graticule';
import type { ChartLabel } from '@boat-logging/core/chart/label';
import { layoutPlaceLabels } from '@boat-logging/core/chart/place-labels';
import { fitProjection } from '@boat-logging/core/chart/projection';
import { layoutScaleBar } from '@boat-logging/core/chart/scale-bar';
import type { LatLon, MapScene } from '@boat-logging/core/sharing/map-scene';
import * as Leaflet from 'leaflet';

const MARKER_RADIUS = 12;
/** The bottom right corner that the zoom buttons cover. */
const CONTROLS_SIZE = { x: 64, y: 128 };

function createSvgElement(name: string, attributes: Record<string, string | number>): SVGElement {
  const element = Leaflet.SVG.create(name);
  for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, String(value));
  return element;
}

function createText({ x, y, anchor, text }: ChartLabel, className = ''): SVGElement {
  const element = createSvgElement('text', { x, y, 'text-anchor': anchor, class: className });
  element.textContent = text;
  return element;
}

/** Lays out the annotations of the app's grid chart for the map's current view. */
function layoutView(map: Leaflet.Map, scene: MapScene) {
  const size = map.getSize();
  const viewport = { left: 0, top: 0, right: size.x, bottom: size.y };
  const bounds = map.getBounds();
  const corners = [bounds.getSouthWest(), bounds.getNorthEast()].map(({ lat, lng }) => ({
    lat,
    lon: lng,
  }));
  const projection = fitProjection(corners, viewport, 0);
  const project = ([lat, lon]: LatLon) => projection.project({ lat, lon });

  const marks = scene.markers.map(({ position }) => createSquare(project(position), MARKER_RADIUS));
  const controls = { ...viewport, left: size.x - CONTROLS_SIZE.x, top: size.y - CONTROLS_SIZE.y };
  const scaleBar = layoutScaleBar(projection, viewport, scene.units);
  const graticule = layoutGraticule(projection, viewport, [scaleBar.bounds, ...marks]);
  const places = layoutPlaceLabels(projection, scene.places, {
    viewport,
    marks,
    obstacles: [scaleBar.bounds, controls, ...graticule.labels.map((label) => label.bounds)],
    polylines: scene.lines.map(({ positions }) => positions.map(project)),
  });
  return { scaleBar, places, graticule };
}

/** The grid lies under the tiles, so it shows wherever one is slow or has failed. */
export function addGridChart(map: Leaflet.Map) {
  const grid = createSvgElement('svg', { class: 'chart grid', 'aria-hidden': 'true' });
  const scale = createSvgElement('svg', { class: 'chart scale', 'aria-hidden': 'true' });
  map.getContainer().prepend(grid, scale);

  return {
    drawScene(scene: MapScene): void {
      const { scaleBar, places, graticule } = layoutView(map, scene);
      grid.replaceChildren(
        createSvgElement('path', { d: graticule.path }),
        ...graticule.labels.map((label) => createText(label)),
        ...places.flatMap(({ dot }) =>
          dot ? createSvgElement('circle', { cx: dot.x, cy: dot.y, r: 2.5 }) : [],
        ),
        ...places.map(({ label }) => createText(label, 'place')),
      );
      scale.replaceChildren(
        createSvgElement('path', { d: scaleBar.path }),
        createText(scaleBar.label),
      );
    },
  };
}
