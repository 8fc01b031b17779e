import { wrapLongitude } from '@boat-logging/core/geo/coordinates';
import type { Station } from '@neaps/tide-database';
import { createNeighbourIndex } from './neighbour-index';
import { getProminence, removeParentheses, type SourcePlace } from './source-place';

/** A harbour ranks with the smallest towns, so it names a position only when it is clearly nearer. */
const HARBOUR_PROMINENCE = getProminence(500);

/** TICON-4 providers that name gauges after places. The others monitor rivers, marshes and structures. */
const COASTAL_TICON_PROVIDER = /-(uhslc_\w+|jodc_\w+|meds|bom|refmar|bodc|ispra|mi_c|fmi)$/;
/** TICON-4 names derive from file names and have lost their punctuation, so a town's name is better. */
const TICON_MIN_TOWN_DISTANCE_NM = 2;

const NON_PLACE_WORDS = [
  'at|near|nr|above|below|off|offshore|miles?|upstream|downstream|aval|amont|approach|junction|side|end',
  'bridge|causeway|highway|hwy|route|road|street|avenue|boulevard|railroad|rr|tunnel|icww?|aiww',
  'pier|jetty|breakwater|dock|docks|terminal|platform|buoy|beacon|marker|daymark|light|lighthouse|tower',
  'station|plant|depot|base|refinery|shipyard|airport|dam|locks?|club|uscg|guard|naval|navy|company',
  'gauge|gage|radar|tide|test|noaa|pump|intake',
];
const NON_PLACE_NAME = new RegExp(`[\\d#/&,]|\\b(${NON_PLACE_WORDS.join('|')})\\b`, 'i');

/** "Erieau Ontario" becomes "Erieau", and "Goose Creek Entrance" becomes "Goose Creek". */
function getHarbourName({ name, region, country }: Station): string {
  let harbourName = removeParentheses(name).replace(
    /( (North|South|East|West)\w*)? Ent(rance|\.)?$/,
    '',
  );
  for (const area of [country, region]) {
    if (area && harbourName.endsWith(` ${area}`))
      harbourName = harbourName.slice(0, -area.length - 1);
  }
  return harbourName;
}

function convertStation(station: Station): SourcePlace {
  return {
    name: getHarbourName(station),
    kind: 'harbour',
    lat: station.latitude,
    lon: wrapLongitude(station.longitude),
    countryCode: station.country_code,
    // GeoNames uses the ISO 3166-2 codes for US states, but its own in most other countries.
    admin1Code: /^US-(\w+)$/.exec(station.region_code ?? '')?.[1],
    aliases: [],
    prominence: HARBOUR_PROMINENCE,
  };
}

/** The tide stations that allow commercial use and are named after a place. */
export function selectHarbours(stations: Station[], towns: SourcePlace[]): SourcePlace[] {
  const findTowns = createNeighbourIndex(towns);
  const hasReliableName = ({ id, latitude: lat, longitude: lon }: Station) =>
    !id.startsWith('ticon/') ||
    (COASTAL_TICON_PROVIDER.test(id) &&
      findTowns({ lat, lon }, TICON_MIN_TOWN_DISTANCE_NM).length === 0);

  return stations
    .filter((station) => station.license.commercial_use && station.kind === 'tide')
    .filter(hasReliableName)
    .map(convertStation)
    .filter(({ name }) => !NON_PLACE_NAME.test(name));
}
