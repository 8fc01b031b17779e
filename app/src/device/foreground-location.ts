import { SECOND_MS } from '@boat-logging/core/time/durations';
import * as Location from 'expo-location';
import { filter, map, Observable, retry, share } from 'rxjs';
import { convertToFix, hasValidPosition } from './location-fix';

const RETRY_DELAY_MS = 5 * SECOND_MS;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 5 * SECOND_MS,
  // Android would otherwise ask for network location on every subscription; GPS does not need it.
  mayShowUserSettingsDialog: false,
};

const location$ = new Observable<Location.LocationObject>((subscriber) => {
  const emitLocation = (location: Location.LocationObject) => subscriber.next(location);
  const emitError = (error: unknown) => subscriber.error(error);
  Location.watchPositionAsync(WATCH_OPTIONS, emitLocation, emitError)
    // `add` runs the teardown immediately if the subscriber has already unsubscribed.
    .then((subscription) => subscriber.add(() => subscription.remove()))
    .catch(emitError);
});

export const foregroundFix$ = location$.pipe(
  // On iOS any error, such as location being switched off, ends the native stream.
  retry({ delay: RETRY_DELAY_MS }),
  filter(hasValidPosition),
  map(convertToFix),
  share(),
);
