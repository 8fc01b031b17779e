import { DAY_MS } from '@boat-logging/core/time/durations';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import type { CourseName } from './courses';
import type { MemberKey, Syndicate } from './syndicate';

export const DEMO_TIME_ZONE = 'Europe/London';
export const HOME_PORT = { name: 'Cowes', lat: 50.763, lon: -1.298 };
export const SEASON_DAY_COUNT = 150;

export interface TripPlan {
  daysAgo: number;
  /** The local time of departure. */
  time: string;
  skipper: MemberKey;
  course: CourseName;
  /** The default is the yacht. */
  boat?: keyof Syndicate['boatIds'];
  title?: string;
  /** Spread evenly over the trip, each with a photo. */
  notes?: string[];
}

// prettier-ignore
export const TRIP_PLANS: TripPlan[] = [
  { daysAgo: 146, time: '11:10', skipper: 'alex', course: 'fromHamble', title: 'Home from the yard', notes: ['Clean bottom. Half a knot faster already.'] },
  { daysAgo: 132, time: '10:25', skipper: 'maya', course: 'osborneBay', title: 'Shakedown sail' },
  { daysAgo: 118, time: '09:40', skipper: 'alex', course: 'toYarmouth', notes: ['One reef in off Newtown.'] },
  { daysAgo: 117, time: '12:05', skipper: 'alex', course: 'fromYarmouth' },
  { daysAgo: 103, time: '13:30', skipper: 'tom', course: 'race', title: 'Club race' },
  { daysAgo: 90, time: '08:35', skipper: 'alex', course: 'gurnardBay', boat: 'kayak', title: 'Gurnard and back' },
  { daysAgo: 76, time: '10:00', skipper: 'ines', course: 'toPortsmouth', notes: ['Waited for the ferry, then in by the small boat channel.'] },
  { daysAgo: 75, time: '11:20', skipper: 'ines', course: 'fromPortsmouth' },
  { daysAgo: 55, time: '09:15', skipper: 'tom', course: 'toHamble' },
  { daysAgo: 54, time: '13:45', skipper: 'alex', course: 'fromHamble' },
  { daysAgo: 41, time: '11:30', skipper: 'alex', course: 'osborneBay', title: 'Lunch in Osborne Bay', notes: ['Hove to for soup.'] },
  { daysAgo: 27, time: '10:10', skipper: 'alex', course: 'toPortsmouth', notes: ['Goose-winged all the way to Ryde.'] },
  { daysAgo: 26, time: '10:50', skipper: 'maya', course: 'fromPortsmouth' },
  { daysAgo: 13, time: '07:20', skipper: 'alex', course: 'roundTheIsland', title: 'Round the Island', notes: ['Needles abeam, with the tide under us.', "Lumpy off St Catherine's.", 'Round Bembridge Ledge. Kettle on.'] },
  { daysAgo: 6, time: '09:50', skipper: 'alex', course: 'toYarmouth', notes: ['Long tacks on the ebb.'] },
  { daysAgo: 5, time: '12:15', skipper: 'maya', course: 'fromYarmouth' },
  { daysAgo: 3, time: '08:30', skipper: 'alex', course: 'gurnardBay', boat: 'kayak', title: 'Morning paddle', notes: ['A seal followed me along the beach.'] },
  { daysAgo: 1, time: '10:30', skipper: 'alex', course: 'race', title: 'Round the cans', notes: ['Kite up, and lying third.', 'A good shift on the beat home. Up to second!'] },
];

export function getPastDate(now: number, daysAgo: number): string {
  return getLocalDate(now - daysAgo * DAY_MS, DEMO_TIME_ZONE);
}
