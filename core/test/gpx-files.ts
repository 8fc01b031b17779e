import { randomUUID } from 'node:crypto';
import { importGpx } from '../src/gpx/import-gpx';
import { decodeChunk } from '../src/track/chunk-codec';

export const formatIsoTime = (t) => new Date(t).toISOString();

/** Pass null as `formatTime` for points without times. */
export function createSegment(fixes, formatTime = formatIsoTime) {
  const points = fixes.map(({ t, lat, lon }) => {
    const time = formatTime ? `<time>${formatTime(t)}</time>` : '';
    return `<trkpt lat="${lat}" lon="${lon}">${time}</trkpt>\n`;
  });
  return `<trkseg>\n${points.join('')}</trkseg>`;
}

/** Each argument is the content of one `trk` element. */
export function createGpx(...tracks) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="test" xmlns="http://www.topografix.com/GPX/1/1">
${tracks.map((track) => `<trk>${track}</trk>`).join('\n')}
</gpx>`;
}

export function importText(text, options = {}) {
  const bytes = new TextEncoder().encode(text);
  return importGpx(
    { sizeBytes: bytes.length, readBytes: async () => bytes },
    {
      userId: 'user',
      boatId: 'boat',
      generateUuid: randomUUID,
      getPlaceName: () => null,
      ...options,
    },
  );
}

/** The trips in `text` with their points, and with constant ids so that they can be compared. */
export async function findTrips(text) {
  const { trips } = await importText(text, { generateUuid: () => 'id' });
  return trips.map(({ trip, chunks }) => ({
    ...trip,
    points: chunks.flatMap(({ data }) => decodeChunk(data)),
  }));
}
