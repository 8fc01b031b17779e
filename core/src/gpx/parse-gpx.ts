import { Parser, type Handler } from 'htmlparser2';
import { DateTime } from 'luxon';
import { SECOND_MS } from '../time/durations';
import { getSpeedKn } from '../track/kinematics';
import type { Fix } from '../track/types';
import type { BatchListener } from './batches';
import { GpxError } from './gpx-error';

// A global in Node and in Expo, but not in the ECMAScript library that `core` is checked against.
declare const TextDecoder: new () => {
  decode: (bytes: Uint8Array, options: { stream: boolean }) => string;
};

const BATCH_SIZE_BYTES = 16_384;
const DATE_TIME_PREFIX = /^\d{4}-?\d\d-?\d\d[T ]/i;
const NOT_GPX_MESSAGE = "This isn't a GPX file. Export the track as GPX and try again.";

/** `t` is null if the point has no time. A time or coordinate that cannot be parsed is NaN. */
export interface GpxPoint extends Omit<Fix, 't'> {
  t: number | null;
}

export interface GpxTrack {
  name: string;
  /** The points of all its segments, in file order. */
  points: GpxPoint[];
}

export interface GpxDocument {
  /** The program that wrote the file. */
  creator: string;
  tracks: GpxTrack[];
  hasRoutes: boolean;
  hasWaypoints: boolean;
  firstInvalidValue: { field: string; text: string } | null;
}

/** Reads GPX 1.0 or 1.1. `onBatch` receives byte counts. Throws `GpxError`. */
export async function parseGpx(bytes: Uint8Array, onBatch: BatchListener): Promise<GpxDocument> {
  const handler = new GpxHandler();
  const parser = new Parser(handler, { xmlMode: true });
  const decoder = new TextDecoder();
  for (let offset = 0; offset < bytes.length; offset += BATCH_SIZE_BYTES) {
    const batch = bytes.subarray(offset, offset + BATCH_SIZE_BYTES);
    parser.write(decoder.decode(batch, { stream: true }));
    await onBatch(batch.length);
  }
  if (!handler.hasRoot) throw new GpxError(NOT_GPX_MESSAGE);
  // `parser.end()` is not called, because it would close the elements of a truncated file.
  if (handler.openElements.length > 0) {
    throw new GpxError('This file is cut short. Export or download it again.');
  }
  return handler.document;
}

/** Matches elements by local name and parent, so namespace prefixes make no difference. */
class GpxHandler implements Partial<Handler> {
  readonly document: GpxDocument = {
    creator: '',
    tracks: [],
    hasRoutes: false,
    hasWaypoints: false,
    firstInvalidValue: null,
  };
  readonly openElements: string[] = [];
  hasRoot = false;
  private track: GpxTrack | null = null;
  private point: GpxPoint | null = null;
  private text = '';

  onopentag(qualifiedName: string, attributes: Record<string, string>): void {
    const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
    const parent = this.openElements.at(-1);
    if (!this.hasRoot && name !== 'gpx') throw new GpxError(NOT_GPX_MESSAGE);
    this.hasRoot = true;
    this.openElements.push(name);
    this.text = '';

    if (name === 'gpx') this.document.creator = attributes.creator ?? '';
    if (name === 'rte') this.document.hasRoutes = true;
    if (name === 'wpt') this.document.hasWaypoints = true;
    if (name === 'trk' && parent === 'gpx') {
      this.track = { name: '', points: [] };
      this.document.tracks.push(this.track);
    }
    if (name === 'trkpt' && parent !== 'extensions') {
      const lat = this.parseField('latitude', attributes.lat ?? '', parseDecimal);
      const lon = this.parseField('longitude', attributes.lon ?? '', parseDecimal);
      this.point = { t: null, lat, lon, sogKn: null, cogDeg: null, accuracyM: null };
      this.track?.points.push(this.point);
    }
  }

  ontext(text: string): void {
    this.text += text;
  }

  onclosetag(): void {
    const name = this.openElements.pop();
    const path = `${this.openElements.at(-1)}/${name}`;
    const text = this.text.trim();
    this.text = '';
    if (text === '') return;

    if (this.track && path === 'trk/name') this.track.name = text;
    else if (this.point) this.setPointField(this.point, path, text);
  }

  /** GPX 1.1 dropped speed and course. Garmin's TrackPointExtension has them in the same units. */
  private setPointField(point: GpxPoint, path: string, text: string): void {
    switch (path) {
      case 'trkpt/time':
        point.t = this.parseField('time', text, parseTime);
        break;
      case 'trkpt/speed':
      case 'TrackPointExtension/speed':
        point.sogKn = getSpeedKn(parseDecimal(text), SECOND_MS);
        break;
      case 'trkpt/course':
      case 'TrackPointExtension/course':
        point.cogDeg = parseDecimal(text);
        break;
      case 'extensions/accuracyM':
        point.accuracyM = parseDecimal(text);
        break;
    }
  }

  private parseField(field: string, text: string, parseText: (text: string) => number): number {
    const value = parseText(text);
    if (Number.isNaN(value)) this.document.firstInvalidValue ??= { field, text };
    return value;
  }
}

/** Some programs write their locale's decimal comma. */
function parseDecimal(text: string): number {
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

/** GPX defines a time without an offset as UTC. */
function parseTime(text: string): number {
  // Luxon would complete a lone date with midnight, and a lone time with today.
  if (!DATE_TIME_PREFIX.test(text)) return NaN;
  return (
    parseCanonicalTime(text) ?? DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc' }).toMillis()
  );
}

/**
 * Parses the usual form, "2026-06-01T09:30:00Z" with or without milliseconds, many times faster than
 * Luxon. Null for any other text. The round trip rejects what `Date` would guess at, such as 30 February.
 */
function parseCanonicalTime(text: string): number | null {
  const t = Date.parse(text);
  if (Number.isNaN(t)) return null;
  const canonicalText = new Date(t).toISOString();
  return text === canonicalText || text === canonicalText.replace('.000', '') ? t : null;
}
