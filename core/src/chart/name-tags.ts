import { createSquare, isOverlapping, type Point, type Rectangle } from './geometry';
import { estimateTextWidth } from './label';

/** Labels stay clear of marks up to this radius. */
export const CHART_MARK_RADIUS = 10;

/** `offset` is the distance from the centre of a mark to the near edge of its tag. */
export const NAME_TAG = { height: 19, maxWidth: 76, padding: 4, offset: 11 };

const SIDES = ['below', 'above'] as const;

export interface NameTag {
  side: (typeof SIDES)[number];
  bounds: Rectangle;
}

function createNameTag(name: string, { x, y }: Point, side: NameTag['side']): NameTag {
  const { height, maxWidth, padding, offset } = NAME_TAG;
  const halfWidth = Math.min(estimateTextWidth(name) + 2 * padding, maxWidth) / 2;
  const top = side === 'below' ? y + offset : y - offset - height;
  return { side, bounds: { left: x - halfWidth, top, right: x + halfWidth, bottom: top + height } };
}

/** Greedy placement of `names[i]` beside `points[i]`. Null for a name with no free side. */
export function layoutNameTags(points: Point[], names: (string | undefined)[]): (NameTag | null)[] {
  const occupied = points.map((point) => createSquare(point, CHART_MARK_RADIUS));
  const isFree = ({ bounds }: NameTag) => !occupied.some((other) => isOverlapping(bounds, other));
  return points.map((point, index) => {
    const name = names[index];
    if (name === undefined) return null;
    const tag = SIDES.map((side) => createNameTag(name, point, side)).find(isFree);
    if (tag) occupied.push(tag.bounds);
    return tag ?? null;
  });
}
