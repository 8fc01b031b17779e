import { memoize } from 'es-toolkit/function';
import type { Coordinates } from '../geo/coordinates';
import { PLACE_KINDS, type Place } from './place';
import {
  NAMES_PER_PAGE,
  PLACE_RECORD,
  STEPS_PER_DEGREE,
  TEXT_SEPARATOR,
  type PlacesFile,
} from './places-file';

/** Random access to the rows of places.json. */
export interface PlaceTable {
  getName: (row: number) => string;
  getCoordinates: (row: number) => Coordinates;
  /** 10 × log10 of the population, adjusted for relevance to boaters. */
  getProminence: (row: number) => number;
  /** The row's entry in `PlacesFile.areas`. */
  getArea: (row: number) => string;
  getPlace: (row: number) => Place;
}

function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) {
    throw new RangeError(`places.json: index ${index} exceeds length ${elements.length}`);
  }
  return element;
}

export function createPlaceTable({ areas, namePages, records }: PlacesFile): PlaceTable {
  const { readField } = PLACE_RECORD;
  const getPageNames = memoize((pageIndex: number) =>
    getElement(namePages, pageIndex).split(TEXT_SEPARATOR),
  );

  const getName = (row: number) =>
    getElement(getPageNames(Math.floor(row / NAMES_PER_PAGE)), row % NAMES_PER_PAGE);
  const getCoordinates = (row: number) => ({
    lat: (readField(records, row, 'latSteps') - 90 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
    lon: (readField(records, row, 'lonSteps') - 180 * STEPS_PER_DEGREE) / STEPS_PER_DEGREE,
  });
  const getProminence = (row: number) => readField(records, row, 'prominence');
  const getArea = (row: number) => getElement(areas, readField(records, row, 'areaIndex'));

  function getPlace(row: number): Place {
    const [region = '', country = ''] = getArea(row).split(TEXT_SEPARATOR);
    const kind = getElement(PLACE_KINDS, readField(records, row, 'kindIndex'));
    return { name: getName(row), region, country, kind, ...getCoordinates(row) };
  }

  return { getName, getCoordinates, getProminence, getArea, getPlace };
}
