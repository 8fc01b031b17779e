import type { Coordinates } from '../geo/coordinates';
import type { Gazetteer } from '../places/gazetteer';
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

export const PLACE_DOT_RADIUS = 2;
/** Square points of chart per name: about 16 names on a phone screen. */
const AREA_PER_LABEL = 14_000;
const CANDIDATES_PER_LABEL = 4;
/** Distances from dot to label. The larger ones clear a mark that covers the dot. */
const LABEL_OFFSETS = [PLACE_DOT_RADIUS + LABEL_MARGIN, 16, 24];
/** Space around each name, which keeps a conurbation from taking all the labels. */
const NAME_SPACING = 10;

export interface ChartPlace {
  /** Null when a mark covers the position; the label then names the mark. */
  dot: Point | null;
  label: ChartLabel;
}

export type ChartGazetteer = Pick<Gazetteer, 'findNearestPlace' | 'findPlacesInBounds'>;

interface PlaceLabelOptions {
  gazetteer: ChartGazetteer;
  viewport: Rectangle;
  /** The places that name these positions are labelled first. */
  priorityPositions: Coordinates[];
  marks: Rectangle[];
  obstacles: Rectangle[];
  polylines: Point[][];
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

/** Greedy placement in order of prominence. A name with no free position is omitted. */
export function layoutPlaceLabels(
  { centre, project, getBounds }: Projection,
  { gazetteer, viewport, priorityPositions, marks, obstacles, polylines }: PlaceLabelOptions,
): ChartPlace[] {
  const frame = expandRectangle(viewport, -LABEL_MARGIN);
  const frameArea = (frame.right - frame.left) * (frame.bottom - frame.top);
  const maxLabelCount = Math.ceil(frameArea / AREA_PER_LABEL);
  const candidates = [
    ...priorityPositions.flatMap((position) => gazetteer.findNearestPlace(position) ?? []),
    ...gazetteer.findPlacesInBounds(getBounds(frame), maxLabelCount * CANDIDATES_PER_LABEL),
  ];

  const places: ChartPlace[] = [];
  const occupied = [...marks, ...obstacles];
  for (const place of candidates) {
    if (places.length === maxLabelCount) break;
    if (places.some(({ label }) => label.text === place.name)) continue;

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

    places.push({ dot: isUnderMark ? null : point, label });
    occupied.push(
      ...[dotBounds, label.bounds].map((bounds) => expandRectangle(bounds, NAME_SPACING)),
    );
  }
  return places;
}
