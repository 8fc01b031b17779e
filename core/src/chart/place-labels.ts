import type { Place } from '../places/place';
import {
  createSquare,
  expandRectangle,
  intersectsPolyline,
  isOverlapping,
  type Point,
  type Rectangle,
} from './geometry';
import { createLabel, isLabelClear, LABEL_HEIGHT, LABEL_MARGIN, type ChartLabel } from './label';
import { unwrapCoordinates, type Projection } from './projection';

const PLACE_DOT_RADIUS = 2;
/** Distances from dot to label. The larger ones clear a mark that covers the dot. */
const LABEL_OFFSETS = [PLACE_DOT_RADIUS + LABEL_MARGIN, 16, 24];
/** Space around each name, which keeps a conurbation from taking all the labels. */
const NAME_SPACING = 10;

export type NamedPosition = Pick<Place, 'name' | 'lat' | 'lon'>;

export interface ChartPlace {
  /** Null when a mark covers the position; the label then names the mark. */
  dot: Point | null;
  label: ChartLabel;
}

interface PlaceLabelOptions {
  viewport: Rectangle;
  marks: Rectangle[];
  obstacles: Rectangle[];
  polylines: Point[][];
  maxLabelCount?: number;
}

/** The space that later labels must leave free. */
export function getPlaceObstacles({ dot, label }: ChartPlace): Rectangle[] {
  const dotBounds = dot ? [createSquare(dot, PLACE_DOT_RADIUS)] : [];
  return [label.bounds, ...dotBounds].map((bounds) => expandRectangle(bounds, NAME_SPACING));
}

function createLabelCandidates(name: string, { x, y }: Point, offset: number): ChartLabel[] {
  const verticalOffset = offset + LABEL_HEIGHT / 2;
  return [
    createLabel(name, { x: x + offset, y }, 'start'),
    createLabel(name, { x: x - offset, y }, 'end'),
    createLabel(name, { x, y: y - verticalOffset }, 'middle'),
    createLabel(name, { x, y: y + verticalOffset }, 'middle'),
  ];
}

/** Greedy placement in the order of `candidates`. A name with no free position is omitted. */
export function layoutPlaceLabels(
  { centre, project }: Projection,
  candidates: NamedPosition[],
  { viewport, marks, obstacles, polylines, maxLabelCount }: PlaceLabelOptions,
): ChartPlace[] {
  const frame = expandRectangle(viewport, -LABEL_MARGIN);
  const places: ChartPlace[] = [];
  const occupied = [...marks, ...obstacles];
  for (const place of candidates) {
    if (places.length === maxLabelCount) break;

    const point = project(unwrapCoordinates(place, centre.lon));
    const dotBounds = createSquare(point, PLACE_DOT_RADIUS);
    const covering = occupied.filter((rectangle) => isOverlapping(rectangle, dotBounds));
    const isUnderMark = covering.length > 0;
    if (!isOverlapping(frame, dotBounds)) continue;
    if (covering.some((rectangle) => !marks.includes(rectangle))) continue;

    const label = (isUnderMark ? LABEL_OFFSETS : LABEL_OFFSETS.slice(0, 1))
      .flatMap((offset) => createLabelCandidates(place.name, point, offset))
      .find(
        (candidate) =>
          isLabelClear(candidate, frame, occupied) &&
          !polylines.some((polyline) =>
            intersectsPolyline(expandRectangle(candidate.bounds, LABEL_MARGIN), polyline),
          ),
      );
    if (!label) continue;

    const chartPlace = { dot: isUnderMark ? null : point, label };
    places.push(chartPlace);
    occupied.push(...getPlaceObstacles(chartPlace));
  }
  return places;
}
