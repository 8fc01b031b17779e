export interface Coordinates {
  lat: number;
  lon: number;
}

export const METRES_PER_NM = 1852;
export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

/** Normalises a longitude, or a longitude difference, to [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Haversine distance. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getDistanceNm(from: Coordinates, to: Coordinates): number {
  return getDistanceM(from, to) / METRES_PER_NM;
}

/** Initial great-circle bearing in [0, 360). */
export function getBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const lonDelta = toRadians(to.lon - from.lon);
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

export function getDestination(
  origin: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = toRadians(bearingDeg);
  const originLat = toRadians(origin.lat);
  const sinLat =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * sinLat,
  );
  return {
    lat: toDegrees(Math.asin(sinLat)),
    lon: wrapLongitude(origin.lon + toDegrees(lonDelta)),
  };
}
