import type { TrackSegment } from '@boat-logging/core/track/types';
import type { MapLine } from '../../services/tile-map';
import { getSpeedBandColor, type Colors } from '../../ui/theme';

export const LINE_WIDTHS = { plain: 3, speedBand: 3.5, casing: 6.5 };

/** Speed bands are drawn over a dark casing, so that they have the same contrast on any map. */
export function createTrackLines(segments: TrackSegment[], colors: Colors): MapLine[] {
  const plainLines: MapLine[] = [];
  const bandLines: MapLine[] = [];
  for (const segment of segments) {
    if (segment.isGap || segment.speedBand === undefined) {
      plainLines.push({ ...segment, color: colors.accent, width: LINE_WIDTHS.plain });
    } else {
      const color = getSpeedBandColor(colors, segment.speedBand);
      bandLines.push({ ...segment, color, width: LINE_WIDTHS.speedBand });
    }
  }
  const casing = { color: colors.panel, width: LINE_WIDTHS.casing };
  return [...plainLines, ...bandLines.map((line) => ({ ...line, ...casing })), ...bandLines];
}
