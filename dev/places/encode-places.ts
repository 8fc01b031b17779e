import { PLACE_KINDS } from '@boat-logging/core/places/place';
import {
  DETAIL_LEVELS,
  NAME_INDEX_RECORD,
  NAMES_PER_PAGE,
  PLACE_RECORD,
  STEPS_PER_DEGREE,
  TEXT_SEPARATOR,
  type LatitudeBand,
  type PlacesFile,
} from '@boat-logging/core/places/places-file';
import { getSearchKey, splitWords } from '@boat-logging/core/places/search-words';
import { chunk, difference, orderBy, partition, sortBy, uniqBy } from 'es-toolkit/array';
import type { Area } from './areas';
import { getProminence, type SourcePlace } from './source-place';

const ROWS_PER_BAND = 1024;
/** These places have a name index of their own, so that a short prefix still finds them. */
const MIN_MAJOR_PROMINENCE = getProminence(100_000);
/** Inside a name, shorter words are particles ("de", "on") that no search starts with. */
const MIN_INNER_WORD_LENGTH = 3;

const toSteps = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE);

function joinTexts(texts: string[]): string {
  const invalidText = texts.find((text) => text.includes(TEXT_SEPARATOR));
  if (invalidText)
    throw new Error(`Text "${invalidText}" contains the separator "${TEXT_SEPARATOR}"`);
  return texts.join(TEXT_SEPARATOR);
}

/** Orders `places` by detail level, then latitude, and divides them into bands. */
function arrangeRows(places: SourcePlace[]): { rows: SourcePlace[]; bands: LatitudeBand[] } {
  const rows: SourcePlace[] = [];
  const bands: LatitudeBand[] = [];
  const rankedPlaces = orderBy(places, ['prominence'], ['desc']);

  DETAIL_LEVELS.forEach(({ cellSizeDeg }, detailLevel) => {
    const remaining = difference(rankedPlaces, rows);
    const selected = cellSizeDeg
      ? uniqBy(
          remaining,
          ({ lat, lon }) => `${Math.floor(lat / cellSizeDeg)} ${Math.floor(lon / cellSizeDeg)}`,
        )
      : remaining;

    for (const bandRows of chunk(sortBy(selected, ['lat']), ROWS_PER_BAND)) {
      const latitudes = bandRows.map(({ lat }) => toSteps(lat) / STEPS_PER_DEGREE);
      bands.push({
        firstRow: rows.length,
        rowCount: bandRows.length,
        south: Math.min(...latitudes),
        north: Math.max(...latitudes),
        detailLevel,
      });
      // The spatial index is a binary search over this order.
      rows.push(...sortBy(bandRows, ['lon']));
    }
  });
  return { rows, bands };
}

function encodeNameIndexes(rows: SourcePlace[]): string[] {
  const entries = rows.flatMap(({ name, prominence }, row) => {
    const words = splitWords(name);
    return words.flatMap((word, wordIndex) =>
      wordIndex === 0 || getSearchKey([word]).length >= MIN_INNER_WORD_LENGTH
        ? { row, wordIndex, prominence, key: getSearchKey(words.slice(wordIndex)) }
        : [],
    );
  });
  const sortedEntries = orderBy(
    entries,
    ['key', 'wordIndex', 'prominence'],
    ['asc', 'asc', 'desc'],
  );
  return partition(sortedEntries, ({ prominence }) => prominence >= MIN_MAJOR_PROMINENCE).map(
    (indexEntries) => indexEntries.map(NAME_INDEX_RECORD.encodeRecord).join(''),
  );
}

export function encodePlaces(
  places: SourcePlace[],
  getArea: (place: SourcePlace) => Area,
): PlacesFile {
  const { rows, bands } = arrangeRows(places);
  const areaIndexes = new Map<string, number>();

  const records = rows.map((place) => {
    const { region, country, abbreviations } = getArea(place);
    const area = joinTexts([region, country, abbreviations.join(' ')]);
    const areaIndex = areaIndexes.get(area) ?? areaIndexes.size;
    areaIndexes.set(area, areaIndex);
    return PLACE_RECORD.encodeRecord({
      latSteps: toSteps(place.lat) + toSteps(90),
      lonSteps: toSteps(place.lon) + toSteps(180),
      areaIndex,
      kindIndex: PLACE_KINDS.indexOf(place.kind),
      prominence: place.prominence,
    });
  });

  return {
    areas: [...areaIndexes.keys()],
    bands,
    namePages: chunk(rows, NAMES_PER_PAGE).map((page) => joinTexts(page.map(({ name }) => name))),
    records: records.join(''),
    nameIndexes: encodeNameIndexes(rows),
  };
}
