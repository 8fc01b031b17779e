import { writeFileSync } from 'node:fs';
import { allStations } from '@neaps/tide-database';
import { countBy } from 'es-toolkit/array';
import { createAreaLookup } from '../places/areas';
import { encodePlaces } from '../places/encode-places';
import { selectHarbours } from '../places/harbours';
import { mergePlaces } from '../places/merge-places';
import { readPorts, verifyPorts } from '../places/ports';
import { readTowns } from '../places/towns';

const OUTPUT_URL = new URL('../../core/src/places/places.json', import.meta.url);
const MAX_BYTE_COUNT = 6_000_000;

const towns = readTowns();
const ports = verifyPorts(readPorts(), towns);
const harbours = selectHarbours(allStations, towns);
const places = mergePlaces([...towns, ...ports, ...harbours]);

const json = `${JSON.stringify(encodePlaces(places, createAreaLookup()), null, 1)}\n`;
const byteCount = Buffer.byteLength(json);
if (byteCount > MAX_BYTE_COUNT) {
  throw new Error(`places.json would be ${byteCount} bytes; the limit is ${MAX_BYTE_COUNT}`);
}
writeFileSync(OUTPUT_URL, json);
console.log(
  `Wrote ${places.length} places in ${byteCount} bytes`,
  countBy(places, ({ kind }) => kind),
);
