import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Place } from '@boat-logging/core/places/place';
import { getSearchKey, splitWords } from '@boat-logging/core/places/search-words';

export interface SourcePlace extends Coordinates {
  name: string;
  kind: Place['kind'];
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** GeoNames' first- and second-level division codes, where the source has them. */
  admin1Code?: string;
  admin2Code?: string;
  /** Takes precedence over `admin1Code`. */
  admin1Name?: string;
  /** Known only for towns. */
  elevationM?: number;
  /** Other names, used only to recognise duplicates. */
  aliases: string[];
  prominence: number;
}

export function getProminence(population: number): number {
  return Math.round(10 * Math.log10(population));
}

export function getNameKey(name: string): string {
  return getSearchKey(splitWords(name));
}

export function getNameKeys({ name, aliases }: SourcePlace): string[] {
  return [name, ...aliases].map(getNameKey).filter((key) => key !== '');
}

export function removeParentheses(name: string): string {
  return name.replace(/\s*[([][^)\]]*[)\]]?/g, '').trim();
}
