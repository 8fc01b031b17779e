/** An expo-location report off Cowes. */
export function createLocationObject({ timestamp = 1_800_000_000_000, ...coords } = {}) {
  return {
    timestamp,
    coords: { latitude: 50.77, longitude: -1.3, accuracy: 5, heading: 90, speed: 3, ...coords },
  };
}
