/** Chart units are points, with the origin at the top left. Scale the result for a larger image. */
export interface Point {
  x: number;
  y: number;
}

export interface Rectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A negative `margin` shrinks the rectangle. */
export function expandRectangle(rectangle: Rectangle, margin: number): Rectangle {
  return {
    left: rectangle.left - margin,
    top: rectangle.top - margin,
    right: rectangle.right + margin,
    bottom: rectangle.bottom + margin,
  };
}

export function createSquare({ x, y }: Point, halfSide: number): Rectangle {
  return expandRectangle({ left: x, top: y, right: x, bottom: y }, halfSide);
}

export function isOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function containsRectangle(outer: Rectangle, inner: Rectangle): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

function intersectsLine({ left, top, right, bottom }: Rectangle, from: Point, to: Point): boolean {
  if ((from.x < left && to.x < left) || (from.x > right && to.x > right)) return false;
  if ((from.y < top && to.y < top) || (from.y > bottom && to.y > bottom)) return false;

  // The bounding boxes overlap, so the line misses only if all four corners are on one side of it.
  const getSide = (x: number, y: number) =>
    Math.sign((to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x));
  const sideSum =
    getSide(left, top) + getSide(right, top) + getSide(right, bottom) + getSide(left, bottom);
  return Math.abs(sideSum) < 4;
}

export function intersectsPolyline(rectangle: Rectangle, polyline: Point[]): boolean {
  return polyline.some((to, index) => intersectsLine(rectangle, polyline[index - 1] ?? to, to));
}

const formatPoint = ({ x, y }: Point) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** SVG path data with one subpath per polyline. */
export function createPathData(polylines: Point[][]): string {
  return polylines
    .filter((polyline) => polyline.length > 1)
    .map((polyline) => `M${polyline.map(formatPoint).join('L')}`)
    .join('');
}
