import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Fix } from '@boat-logging/core/track/types';
import { steerCourse, type Course, type Waypoint } from '../simulation/course';
import { generateFixes } from '../simulation/fix-generator';

export const FIX_INTERVAL_MS = 10 * SECOND_MS;

const COWES: Waypoint = [50.7635, -1.2955, 3];
const COWES_FAIRWAY: Waypoint = [50.77, -1.298, 4];

// The lines between the waypoints were checked against the OpenStreetMap coastline.
// prettier-ignore
const COURSES = {
  toYarmouth: [COWES, COWES_FAIRWAY, [50.775, -1.305, 4.5], [50.772, -1.344, 5.6], [50.751, -1.364, 6.1], [50.753, -1.419, 7], [50.73, -1.455, 7.6], [50.728, -1.489, 6.2], [50.711, -1.5, 4.2]],
  fromYarmouth: [[50.711, -1.5, 3], [50.731, -1.475, 5], [50.737, -1.41, 6.4], [50.764, -1.375, 6.8], [50.766, -1.33, 6], [50.773, -1.308, 5], COWES_FAIRWAY, COWES],
  toHamble: [COWES, COWES_FAIRWAY, [50.781, -1.318, 5], [50.795, -1.305, 5.8], [50.814, -1.285, 6.2], [50.835, -1.311, 5.4], [50.848, -1.311, 3.5]],
  fromHamble: [[50.848, -1.311, 3], [50.834, -1.31, 4], [50.812, -1.275, 5.5], [50.794, -1.25, 6.3], [50.778, -1.275, 5.8], COWES_FAIRWAY, COWES],
  toPortsmouth: [COWES, COWES_FAIRWAY, [50.779, -1.26, 5.5], [50.755, -1.2, 6.4], [50.765, -1.13, 6.8], [50.78, -1.1, 5.2], [50.792, -1.111, 4], [50.797, -1.113, 3]],
  fromPortsmouth: [[50.797, -1.113, 3], [50.792, -1.111, 4], [50.778, -1.1, 4.5], [50.752, -1.15, 5.6], [50.78, -1.19, 5.2], [50.755, -1.225, 5.9], [50.787, -1.262, 6.1], COWES_FAIRWAY, COWES],
  race: [COWES, COWES_FAIRWAY, [50.783, -1.316, 6], [50.802, -1.298, 6.6], [50.806, -1.258, 7.1], [50.779, -1.196, 6.7], [50.764, -1.218, 5.4], [50.784, -1.238, 5.1], [50.769, -1.254, 5.6], [50.783, -1.275, 5.2], [50.77, -1.298, 5.4], COWES],
  osborneBay: [COWES, COWES_FAIRWAY, [50.772, -1.275, 4.4], [50.759, -1.249, 3.8], [50.756, -1.24, 1], [50.775, -1.235, 4.6], [50.781, -1.275, 5.2], COWES_FAIRWAY, COWES],
  roundTheIsland: [COWES, COWES_FAIRWAY, [50.773, -1.32, 5], [50.735, -1.45, 6.8], [50.714, -1.53, 7.4], [50.7, -1.548, 8.2], [50.664, -1.608, 7], [50.648, -1.59, 5.6], [50.61, -1.43, 6.4], [50.56, -1.3, 7.2], [50.585, -1.17, 6.6], [50.66, -1.07, 5.8], [50.69, -1.045, 5.2], [50.748, -1.1, 5], [50.755, -1.19, 5.6], [50.779, -1.265, 6], COWES_FAIRWAY, COWES],
  gurnardBay: [COWES, [50.7685, -1.299, 2.5], [50.7695, -1.314, 3.2], [50.762, -1.33, 3.4], [50.756, -1.345, 2.8], [50.765, -1.334, 2.4], [50.771, -1.314, 3], [50.769, -1.298, 2.8], COWES],
  westSolent: [[50.768, -1.34, 5], [50.745, -1.385, 5.5], [50.75, -1.42, 6], [50.768, -1.34, 6.5]],
  eastSolent: [[50.785, -1.27, 12], [50.755, -1.2, 14], [50.775, -1.19, 16], [50.785, -1.27, 13]],
  calshotReach: [[50.785, -1.31, 4], [50.812, -1.292, 5], [50.8, -1.265, 5.5], [50.785, -1.31, 4.5]],
} satisfies Record<string, Course>;

export type CourseName = keyof typeof COURSES;

export function generateCourseFixes(name: CourseName, seed: number, startedAt: number): Fix[] {
  const { origin, legs } = steerCourse(COURSES[name], seed);
  return generateFixes({ seed, origin, startedAt, legs, intervalMs: FIX_INTERVAL_MS });
}
