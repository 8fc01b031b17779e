import { wrapLongitude } from '@boat-logging/core/geo/coordinates';
import type { Station } from '@neaps/tide-database';
import { memoize } from 'es-toolkit/function';
import { createNeighbourIndex } from './neighbour-index';
import { getProminence, removeParentheses, type SourcePlace } from './source-place';

/** A harbour ranks with the smallest towns, so it names a position only when it is clearly nearer. */
const HARBOUR_PROMINENCE = getProminence(500);

/** TICON-4 providers that name gauges after places. The others monitor rivers, marshes and structures. */
const COASTAL_TICON_PROVIDER = /-(uhslc_\w+|jodc_\w+|meds|bom|refmar|bodc|noc|ispra|mi_c|smhi)$/;
/** TICON-4 names derive from file names and have lost their punctuation, so a town's name is better. */
const TICON_MIN_TOWN_DISTANCE_NM = 2;

const NON_PLACE_WORDS = [
  'at|near|nr|above|below|off|offshore|miles?|upstream|downstream|aval|amont|approach|junction|side|end',
  'bridge|causeway|highway|hwy|route|road|street|avenue|boulevard|railroad|rr|tunnel|icww?|aiww',
  'pier|jetty|breakwater|dock|docks|terminal|platform|buoy|beacon|marker|daymark|light|lighthouse|tower',
  'station|plant|depot|base|refinery|shipyard|airport|dam|locks?|club|uscg|guard|naval|navy|company',
  'park|hotel|camp|area|refuge|range|yard|ferry wharf|fisheries|trading',
  'gauge|gage|radar|tide|test|noaa|pump|intake|pile|pont|bron',
];
const NON_PLACE_NAME = new RegExp(`[\\d#/&,@]|\\b(${NON_PLACE_WORDS.join('|')})\\b`, 'i');

/** "Goose Creek Entrance", and the operator's code in "Marstrand Sjov" or "Fortaleza USCGS". */
const GAUGE_SUFFIX = /( (North|South|East|West)\w*)? Ent(rance|\.)?$| (Sjov|Ioc|[A-Z]{2,})$/;

const isTicon = (station: Station) => station.id.startsWith('ticon/');

/** `regionNames` are those of the station's country. */
function convertStation(station: Station, regionNames: string[]): SourcePlace {
  const name = removeParentheses(station.name).replace(GAUGE_SUFFIX, '');
  // TICON-4 names can end with their area: "Britannia Ontario".
  const findSuffix = (areaNames: string[]) =>
    areaNames.find((areaName) => isTicon(station) && name.endsWith(` ${areaName}`));
  const admin1Name = findSuffix(regionNames);
  const areaSuffix = admin1Name ?? findSuffix([station.country]);
  return {
    name: areaSuffix ? name.slice(0, -areaSuffix.length).trim() : name,
    kind: 'harbour',
    lat: station.latitude,
    lon: wrapLongitude(station.longitude),
    countryCode: station.country_code,
    admin1Name,
    // GeoNames uses the ISO 3166-2 codes for US states, but its own in most other countries.
    admin1Code: /^US-(\w+)$/.exec(station.region_code ?? '')?.[1],
    aliases: [],
    prominence: HARBOUR_PROMINENCE,
  };
}

/** The tide stations that allow commercial use and are named after a place. */
export function selectHarbours(stations: Station[], towns: SourcePlace[]): SourcePlace[] {
  const findTowns = createNeighbourIndex(towns);
  const isReliableTicon = ({ id, quality, latitude: lat, longitude: lon }: Station) =>
    COASTAL_TICON_PROVIDER.test(id) &&
    !quality?.redundant &&
    findTowns({ lat, lon }, TICON_MIN_TOWN_DISTANCE_NM).length === 0;
  const getRegionNames = memoize((countryCode: string) =>
    stations
      .filter((station) => station.country_code === countryCode)
      .flatMap(({ region }) => region ?? []),
  );

  return stations
    .filter((station) => station.license.commercial_use && station.kind === 'tide')
    .filter((station) => !isTicon(station) || isReliableTicon(station))
    .map((station) => convertStation(station, getRegionNames(station.country_code)))
    .filter(({ name }) => !NON_PLACE_NAME.test(name));
}
