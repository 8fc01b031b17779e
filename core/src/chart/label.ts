import {
  containsRectangle,
  expandRectangle,
  isOverlapping,
  type Point,
  type Rectangle,
} from './geometry';

/** The layout reserves space for labels drawn at this size. */
export const CHART_FONT_SIZE = 11;
/** Space between a label and its line, dot or chart edge. */
export const LABEL_MARGIN = 4;
export const LABEL_HEIGHT = CHART_FONT_SIZE * 1.2;
const BASELINE_OFFSET = CHART_FONT_SIZE * 0.35;

/** `x`, `y` (the baseline) and `anchor` are the attributes of an SVG `<text>` element. */
export interface ChartLabel extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  bounds: Rectangle;
}

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** An upper estimate for a regular sans-serif font, since core cannot measure text. */
export function estimateTextWidth(text: string): number {
  const wideCharacterCount = text.match(/[A-Zmw]/g)?.length ?? 0;
  return CHART_FONT_SIZE * (0.55 * text.length + 0.25 * wideCharacterCount);
}

/** Centres the text vertically on `position`. */
export function createLabel(
  text: string,
  position: Point,
  anchor: ChartLabel['anchor'],
): ChartLabel {
  const width = estimateTextWidth(text);
  const left = position.x - width * ANCHOR_FRACTIONS[anchor];
  const top = position.y - LABEL_HEIGHT / 2;
  return {
    text,
    anchor,
    x: position.x,
    y: position.y + BASELINE_OFFSET,
    bounds: { left, top, right: left + width, bottom: top + LABEL_HEIGHT },
  };
}

export function isLabelClear(
  label: ChartLabel,
  viewport: Rectangle,
  obstacles: Rectangle[],
): boolean {
  const paddedBounds = expandRectangle(label.bounds, LABEL_MARGIN);
  return (
    containsRectangle(viewport, label.bounds) &&
    !obstacles.some((obstacle) => isOverlapping(obstacle, paddedBounds))
  );
}
