import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import { steerCourse, type Course } from '../../simulation/course';
import { createDistanceLeg, type Leg } from '../../simulation/fix-generator';

// Every route in this file was checked against the OpenStreetMap coastline.

/** Half a mile off Cowes. */
export const DEFAULT_POSITION: Coordinates = { lat: 50.775, lon: -1.3 };
/** From `DEFAULT_POSITION`, this leads through Hurst Narrows and stays afloat for 60 nm. */
export const DEFAULT_HEADING_DEG = 245;

interface SampleVoyage {
  name: string;
  description: string;
  origin: Coordinates;
  legs: Leg[];
}

type LegRow = [distanceNm: number, speedKn: number, headingDeg: number];

const createLegs = (rows: LegRow[]) => rows.map((row) => createDistanceLeg(...row));

const DEMO_COURSE: Course = [
  [DEFAULT_POSITION.lat, DEFAULT_POSITION.lon, 0],
  [50.7779, -1.3124, 5.6],
  [50.7697, -1.3215, 6.4],
  [50.7739, -1.3358, 7],
  [50.763, -1.3479, 6.8],
];

/** Takes under half a minute at the default clock speed. */
export const DEMO_VOYAGE = { name: 'A short sail from Cowes', ...steerCourse(DEMO_COURSE, 1) };

export const SAMPLE_VOYAGES: SampleVoyage[] = [
  {
    name: 'Cowes to Yarmouth',
    description: 'Tacking down the Solent, 9.6 nm',
    origin: DEFAULT_POSITION,
    legs: createLegs([
      [1.7, 5.6, 264],
      [1.5, 6.1, 210],
      [2.1, 6.8, 273],
      [1.9, 7.2, 225],
      [1.3, 6.4, 265],
      [1.1, 4.8, 203],
    ]),
  },
  {
    name: 'Road Town to Norman Island',
    description: 'By power boat in the Virgin Islands, 6.5 nm',
    origin: { lat: 18.418, lon: -64.611 },
    legs: createLegs([
      [1.3, 8, 146],
      [2.5, 18, 198],
      [1.8, 22, 199],
      [0.6, 12, 187],
      [0.3, 4, 139],
    ]),
  },
  {
    name: 'Hvar to the Pakleni Islands',
    description: 'By kayak in the Adriatic, 2.0 nm',
    origin: { lat: 43.169, lon: 16.438 },
    legs: createLegs([
      [0.6, 2.8, 261],
      [0.9, 3.4, 284],
      [0.5, 2.5, 222],
    ]),
  },
];
