import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import { distinctUntilChanged, ReplaySubject, type Observable } from 'rxjs';
import { UserFacingError } from '../../api/errors';
import { logFailure } from '../../runtime/log-failure';
import type { LocationAccess, LocationService } from '../../services/location';
import { getLocationProblem } from './location-problem';

/** The account's only owner of background location. Only `startUpdatesFor` can reject. */
export interface LocationUpdates {
  /** The access as last read. Emits the latest value on subscription. */
  access$: Observable<LocationAccess>;
  /** Starts updates, then runs `save`, which stores what needs them. Only for the foreground. */
  startUpdatesFor: <Result>(save: () => Promise<Result>) => Promise<Result>;
  stopUnusedUpdates: () => Promise<void>;
  /** Restarts updates if they are needed, or else stops them. Only for the foreground. */
  resetUpdates: () => Promise<void>;
  /** Rereads the access, and restarts updates if it has returned. Only for the foreground. */
  refreshAccess: () => Promise<void>;
  /** Stops updates for the rest of this account's session, whatever needs them. */
  disableUpdates: () => Promise<void>;
}

export function createLocationUpdates(
  location: LocationService,
  isLocationNeeded: () => Promise<boolean>,
): LocationUpdates {
  const access$ = new ReplaySubject<LocationAccess>(1);
  const mutex = new Mutex();
  let isRestartDue = false;
  let isDisabled = false;

  const shouldRun = async () => !isDisabled && (await isLocationNeeded());

  async function readProblem() {
    const access = await location.getAccess();
    access$.next(access);
    return getLocationProblem(access);
  }

  async function restartIfDue() {
    // On Android, a restart while location is switched off cancels the updates and requests none.
    if (await readProblem()) {
      isRestartDue = true;
    } else if (isRestartDue) {
      if (await shouldRun()) await location.startBackgroundUpdates();
      isRestartDue = false;
    }
  }

  async function stopIfUnused() {
    if (!(await shouldRun())) await location.stopBackgroundUpdates();
  }

  const refreshAccess = () => mutex.runExclusive(restartIfDue).catch(logFailure('refreshAccess'));
  const stopUnusedUpdates = () =>
    mutex.runExclusive(stopIfUnused).catch(logFailure('stopUnusedUpdates'));

  return {
    access$: access$.pipe(distinctUntilChanged<LocationAccess>(isEqual)),
    async startUpdatesFor(save) {
      try {
        return await mutex.runExclusive(async () => {
          const problem = await readProblem();
          if (problem) throw new UserFacingError(problem.title);
          await location.startBackgroundUpdates();
          isRestartDue = false;
          return save();
        });
      } catch (error) {
        await stopUnusedUpdates();
        throw error;
      }
    },
    stopUnusedUpdates,
    async resetUpdates() {
      isRestartDue = true;
      await refreshAccess();
      await stopUnusedUpdates();
    },
    refreshAccess,
    disableUpdates() {
      isDisabled = true;
      return stopUnusedUpdates();
    },
  };
}
