import { createRequire } from 'node:module';
import { createNeighbourIndex } from './neighbour-index';
import {
  getNameKey,
  getNameKeys,
  getProminence,
  removeParentheses,
  type SourcePlace,
} from './source-place';

const PORT_PROMINENCE = getProminence(500);
/** A port can be this far from the centre of the town that it is named after. */
const MAX_NAMESAKE_DISTANCE_NM = 25;
const MAX_NEIGHBOUR_DISTANCE_NM = 5;
/** Excludes inland freight depots. Towns on the Great Lakes are at up to about 220 m. */
const MAX_PORT_ELEVATION_M = 250;
/** The list includes airports and Korean counties. */
const NON_PORT_NAME = / Apt\b|^\w+-gun$/;

interface SeaPort {
  name: string;
  alias?: string[];
  coordinates?: [lon: number, lat: number];
}

export function readPorts(): SourcePlace[] {
  const seaPorts = createRequire(import.meta.url)('sea-ports') as { JSON: Record<string, SeaPort> };
  return Object.entries(seaPorts.JSON).flatMap(([locode, { name, alias = [], coordinates }]) => {
    if (!coordinates || NON_PORT_NAME.test(name)) return [];
    return {
      name: removeParentheses(name).replace(/\s*[/,].*/, ''),
      kind: 'port',
      lat: coordinates[1],
      lon: coordinates[0],
      countryCode: locode.slice(0, 2),
      aliases: [...name.split(/[()/,]/), ...alias],
      prominence: PORT_PROMINENCE,
    };
  });
}

const isLowLying = ({ elevationM = 0 }: SourcePlace) => elevationM <= MAX_PORT_ELEVATION_M;
const getCountryNameKey = (place: SourcePlace) => `${place.countryCode} ${getNameKey(place.name)}`;

/**
 * Checks the ports' unreliable coordinates against `towns`. A port near a town of its name takes that
 * town's name and position. One that is far from it, or from every town of its country, is dropped.
 */
export function verifyPorts(ports: SourcePlace[], towns: SourcePlace[]): SourcePlace[] {
  const findTowns = createNeighbourIndex(towns);
  const townKeys = new Set(towns.map(getCountryNameKey));

  return ports.flatMap((port): SourcePlace | [] => {
    const findDomesticTowns = (radiusNm: number) =>
      findTowns(port, radiusNm).filter((town) => town.countryCode === port.countryCode);

    const portKeys = getNameKeys(port);
    const nearbyTowns = findDomesticTowns(MAX_NAMESAKE_DISTANCE_NM);
    const namesake =
      nearbyTowns.find((town) => portKeys.includes(getNameKey(town.name))) ??
      nearbyTowns.find((town) => getNameKeys(town).some((key) => portKeys.includes(key)));
    if (namesake) return isLowLying(namesake) ? { ...namesake, kind: 'port' } : [];

    if (townKeys.has(getCountryNameKey(port))) return [];
    return findDomesticTowns(MAX_NEIGHBOUR_DISTANCE_NM).some(isLowLying) ? port : [];
  });
}
