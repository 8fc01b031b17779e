import { createLocationObject } from '../../test/native/location-object';
import { testOnAndroid, testOnIos } from '../../test/native/platform-test';
import { convertToFix, hasValidPosition } from './location-fix';

test('a location becomes a fix with its speed in knots', () => {
  expect(convertToFix(createLocationObject({ timestamp: 1000, speed: 10 }))).toEqual({
    t: 1000,
    lat: 50.77,
    lon: -1.3,
    sogKn: expect.closeTo(19.438, 3),
    cogDeg: 90,
    accuracyM: 5,
  });
});

test('a fractional timestamp is rounded to milliseconds', () => {
  expect(convertToFix(createLocationObject({ timestamp: 1000.75 })).t).toBe(1001);
});

test.each([-1, null, NaN])('a speed of %p is unknown', (speed) => {
  expect(convertToFix(createLocationObject({ speed })).sogKn).toBeNull();
});

test('a speed of 0 is kept', () => {
  expect(convertToFix(createLocationObject({ speed: 0 })).sogKn).toBe(0);
});

test.each([-1, null, NaN])('a heading of %p is unknown', (heading) => {
  expect(convertToFix(createLocationObject({ heading })).cogDeg).toBeNull();
});

testOnAndroid('a heading of 0 is unknown', () => {
  expect(convertToFix(createLocationObject({ heading: 0 })).cogDeg).toBeNull();
});

testOnIos('a heading of 0 is north', () => {
  expect(convertToFix(createLocationObject({ heading: 0 })).cogDeg).toBe(0);
});

test.each([0, null])('an accuracy of %p is unknown', (accuracy) => {
  expect(convertToFix(createLocationObject({ accuracy })).accuracyM).toBeNull();
});

test.each([5, 0, null])('a position with an accuracy of %p is valid', (accuracy) => {
  expect(hasValidPosition(createLocationObject({ accuracy }))).toBe(true);
});

test('a position with a negative accuracy is invalid', () => {
  expect(hasValidPosition(createLocationObject({ accuracy: -1 }))).toBe(false);
});
