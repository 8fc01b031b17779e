import type { SharedFile } from '@boat-logging/app/src/services/files';
import type {
  LocalNotification,
  ScheduledNotification,
} from '@boat-logging/app/src/services/notifications';
import { getDistanceM } from '@boat-logging/core/geo/coordinates';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { Fix } from '@boat-logging/core/track/types';
import { partition } from 'es-toolkit';
import { firstValueFrom, race, Subject, timer } from 'rxjs';
import type { StoreApi } from 'zustand';
import { createPhoneStore, type PhoneState, type PostedNotification } from './phone-state';
import { getStorageKey } from './phone-storage';
import type { Playback } from './playback';
import { createSimulatedBoat, type SimulatedBoat } from './simulated-boat';
import { getVisibleFixes } from './visible-fixes';

/** Android releases a background job after this long. */
const FIX_HANDLER_TIMEOUT_MS = 15 * SECOND_MS;
/** For a little longer than this, the recorder drops a trip's first position as a cached one. */
const RELOCATION_WINDOW_MS = 110 * SECOND_MS;
/** A playback that starts this close to the boat continues its track. */
const CONTINUATION_RADIUS_M = 100;

type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface PhoneIdentity {
  id: string;
  name: string;
}

/** Lives in the top-level page, so it outlives the frame that runs its app. */
export interface SimulatedPhone extends PhoneIdentity {
  store: StoreApi<PhoneState>;
  boat: SimulatedBoat;
  /** Starts `playback` now if the current trip can include it, or else with the next trip. */
  loadPlayback: (playback: Playback) => void;
  /** Resolves once the app has handled `fixes`, which bypass the boat and the GPS switch. */
  deliverFixes: (fixes: Fix[]) => Promise<void>;
  /** Resolves once the app has handled the boat's due fixes. */
  deliverDueFixes: () => Promise<void>;
  setFixHandler: (handleFixes: FixHandler) => void;
  startLocationUpdates: () => void;
  openApp: () => void;
  killApp: () => void;
  /** Releases everything that the app held. Its frame calls this as it unloads. */
  handleAppExit: () => void;
  openNotification: (notification: PostedNotification) => void;
  /** Lists `file` in the control panel, where it outlives the app. */
  addSharedFile: (file: SharedFile) => void;
  addSharedText: (message: string) => void;
  addPrintJob: (html: string) => void;
  /** Does nothing unless notifications are allowed. */
  postNotification: (content: LocalNotification) => void;
  setScheduledNotifications: (notifications: ScheduledNotification[]) => void;
  /** Works while the app is not running. */
  postDueNotifications: () => void;
}

export function createSimulatedPhone(
  identity: PhoneIdentity,
  getNow: () => number,
): SimulatedPhone {
  const store = createPhoneStore(getStorageKey(identity.id, 'system'));
  const boat = createSimulatedBoat(getStorageKey(identity.id, 'boat'), getNow);
  const appExited$ = new Subject<void>();
  let fixHandler: FixHandler | null = null;

  const openApp = () => store.setState({ screen: 'app', isAppRunning: true });

  async function deliverFixes(fixes: Fix[]): Promise<void> {
    const lastFix = fixes.at(-1);
    if (!lastFix) return;
    store.setState({ lastFix });
    if (!fixHandler || store.getState().locationUpdatesStartedAt === null) return;

    // A promise of an unloaded frame never settles.
    const handled = fixHandler(fixes);
    await firstValueFrom(race(handled, appExited$, timer(FIX_HANDLER_TIMEOUT_MS)));
  }

  function postNotification(content: LocalNotification): void {
    const { notificationPermission, notifications } = store.getState();
    if (notificationPermission !== 'granted') return;
    const notification = { ...content, id: crypto.randomUUID(), postedAt: getNow() };
    store.setState({ notifications: [notification, ...notifications] });
  }

  return {
    ...identity,
    store,
    boat,
    loadPlayback(playback) {
      const { locationUpdatesStartedAt } = store.getState();
      if (locationUpdatesStartedAt === null) {
        boat.setPosition(playback.origin);
        boat.queuePlayback(playback);
        return;
      }
      const isNewTrip = getNow() - locationUpdatesStartedAt < RELOCATION_WINDOW_MS;
      const distanceM = getDistanceM(boat.store.getState().position, playback.origin);
      if (isNewTrip || distanceM < CONTINUATION_RADIUS_M) boat.startPlayback(playback);
      else boat.queuePlayback(playback);
    },
    deliverFixes,
    async deliverDueFixes() {
      await deliverFixes(getVisibleFixes(boat.takeDueFixes(), store.getState()));
      boat.finishCompletedRun();
    },
    setFixHandler(handleFixes) {
      fixHandler = handleFixes;
    },
    startLocationUpdates() {
      if (store.getState().locationUpdatesStartedAt !== null) return;
      store.setState({ locationUpdatesStartedAt: getNow() });
      const { run } = boat.store.getState();
      if (run?.startedAt === null) boat.startPlayback(run.playback);
    },
    openApp,
    killApp: () => store.setState({ screen: 'home', isAppRunning: false }),
    handleAppExit() {
      fixHandler = null;
      store.setState({
        locationUpdatesStartedAt: null,
        prompts: [],
        photoRequest: null,
        wakeLockCount: 0,
      });
      appExited$.next();
    },
    addSharedFile({ name, mimeType, content }) {
      const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
      store.setState(({ sharedFiles }) => ({
        sharedFiles: [{ name, mimeType, url }, ...sharedFiles],
      }));
    },
    addSharedText(message) {
      const text = { id: crypto.randomUUID(), message };
      store.setState(({ sharedTexts }) => ({ sharedTexts: [text, ...sharedTexts] }));
    },
    addPrintJob(html) {
      const { title } = new DOMParser().parseFromString(html, 'text/html');
      const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
      store.setState(({ printJobs }) => ({ printJobs: [{ title, url }, ...printJobs] }));
    },
    postNotification,
    setScheduledNotifications(notifications) {
      const currentIds = store.getState().scheduledNotifications.map(({ id }) => id);
      const scheduledNotifications = notifications.filter(
        ({ id, showAt }) => showAt > getNow() || currentIds.includes(id),
      );
      store.setState({ scheduledNotifications });
    },
    postDueNotifications() {
      const [dueNotifications, scheduledNotifications] = partition(
        store.getState().scheduledNotifications,
        ({ showAt }) => showAt <= getNow(),
      );
      if (dueNotifications.length === 0) return;
      store.setState({ scheduledNotifications });
      dueNotifications.forEach(postNotification);
    },
    openNotification({ id, path }) {
      openApp();
      store.setState(({ notifications }) => ({
        notifications: notifications.filter((notification) => notification.id !== id),
        openedPath: path,
      }));
    },
  };
}
