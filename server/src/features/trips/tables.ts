import type { Trip } from '@boat-logging/core/trips/trip';

interface TripRow extends Omit<Trip, 'ranges' | 'origin' | 'hasTimes'> {
  origin: NonNullable<Trip['origin']> | null;
  hasTimes: false | null;
}

interface TripRangeRow {
  tripId: string;
  index: number;
  recordingId: string;
  startsAt: number;
  endsAt: number;
}

export interface TripTables {
  trips: TripRow;
  tripRanges: TripRangeRow;
  /** Includes the recordings that a trim cut off entirely, which an undo needs. */
  tripRecordings: { tripId: string; recordingId: string };
}
