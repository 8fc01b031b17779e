import { differenceBy, uniqBy } from 'es-toolkit/array';
import type { UnitSystem } from '../accounts/user';
import type { Coordinates } from '../geo/coordinates';
import type { Place } from '../places/place';
import type { Point, Rectangle } from './geometry';
import { layoutGraticule, type Graticule } from './graticule';
import { getPlaceObstacles, layoutPlaceLabels, type ChartPlace } from './place-labels';
import { getMaxLabelCount, selectNearbyPlaces, type ChartGazetteer } from './place-selection';
import type { Projection } from './projection';
import { layoutScaleBar, type ScaleBar } from './scale-bar';

/** Everything on the chart except the track and its marks. */
export interface Annotations {
  graticule: Graticule;
  scaleBar: ScaleBar | null;
  places: ChartPlace[];
}

interface AnnotationOptions {
  viewport: Rectangle;
  marks: Rectangle[];
  obstacles: Rectangle[];
  polylines: Point[][];
  /** The places that name these positions take precedence over all other labels. */
  namedPositions: Coordinates[];
  units: UnitSystem;
  gazetteer?: ChartGazetteer | null;
}

const getName = (place: Place) => place.name;

export function layoutUnlabelledGrid(projection: Projection, viewport: Rectangle): Annotations {
  const { path } = layoutGraticule(projection, viewport, []);
  return { graticule: { path, labels: [] }, scaleBar: null, places: [] };
}

/** Lays out text in order of precedence, each group avoiding the earlier ones. */
export function layoutAnnotations(projection: Projection, options: AnnotationOptions): Annotations {
  const { viewport, marks, polylines, namedPositions, units, gazetteer } = options;
  const scaleBar = layoutScaleBar(projection, viewport, units);
  const obstacles = [...options.obstacles, scaleBar.bounds];
  const layoutPlaces = (places: Place[], maxLabelCount?: number) =>
    layoutPlaceLabels(projection, uniqBy(places, getName), {
      viewport,
      marks,
      polylines,
      obstacles,
      maxLabelCount,
    });

  const namingPlaces = namedPositions.flatMap(
    (position) => gazetteer?.findNearestPlace(position) ?? [],
  );
  const primaryLabels = layoutPlaces(namingPlaces);
  obstacles.push(...primaryLabels.flatMap(getPlaceObstacles));

  const graticule = layoutGraticule(projection, viewport, [...marks, ...obstacles]);
  obstacles.push(...graticule.labels.map((label) => label.bounds));

  const nearbyPlaces = gazetteer
    ? selectNearbyPlaces(gazetteer, projection, viewport, polylines.flat())
    : [];
  const secondaryLabels = layoutPlaces(
    differenceBy(nearbyPlaces, namingPlaces, getName),
    getMaxLabelCount(viewport),
  );

  return { graticule, scaleBar, places: [...primaryLabels, ...secondaryLabels] };
}
