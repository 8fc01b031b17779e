import { positionRoutes } from '@boat-logging/core/positions/routes';
import type { Fix } from '@boat-logging/core/track/types';
import { Mutex } from 'async-mutex';
import { uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { distinctUntilChanged, filter, ReplaySubject, skip, type Observable } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { logFailure } from '../../runtime/log-failure';
import { defineLocalValue } from '../../store/local-value';
import type { Sync } from '../../sync/sync';
import {
  applyFixes,
  createPublisherState,
  getDuePublication,
  type Audience,
  type Publication,
  type PublisherState,
} from './publisher-state';

/** Stored because Android can relaunch the app for every batch of fixes. */
const storedState = defineLocalValue<PublisherState | null>('publisherState', null);

interface PublisherStatus {
  isPublishing: boolean;
  lastSentAt: number | null;
  /** Whether the latest request failed. */
  hasFailed: boolean;
}

export interface Publisher {
  status$: Observable<PublisherStatus>;
  /** Rereads the audiences, applies `fixes`, and sends the position if it is due. Never rejects. */
  updatePosition: (fixes?: Fix[]) => Promise<void>;
  stopPublisher: () => void;
}

/** Driven by fixes, because Android runs no timers in the background. */
export function startPublisher(
  { services, store, api }: AccountContext,
  sync: Sync,
  getAudiences: () => Promise<Audience[]>,
): Publisher {
  const { clock, network } = services;
  const status$ = new ReplaySubject<PublisherStatus>(1);
  const stateMutex = new Mutex();
  const requestMutex = new Mutex();
  let audiences: Audience[] = [];
  /** Undefined until it is loaded, and null without an audience. */
  let state: PublisherState | null | undefined;
  /** Outlives `state`, so that the status is still true when the publishing resumes. */
  let lastSentAt: number | null = null;

  /** A failed write is only logged: a full disk must not stop the publishing. */
  async function setState(nextState: PublisherState | null) {
    const hasChanged = !isEqual(state, nextState);
    state = nextState;
    if (nextState) lastSentAt = nextState.lastSentAt;
    const hasFailed = nextState?.hasFailed ?? false;
    status$.next({ isPublishing: nextState !== null, lastSentAt, hasFailed });
    if (!hasChanged) return;
    await store
      .runTransaction((transaction) => storedState.setValue(transaction, nextState))
      .catch(logFailure('Saving publisherState'));
  }

  async function patchState(fields: Partial<PublisherState>) {
    if (state) await setState({ ...state, ...fields });
  }

  async function advanceState(fixes: Fix[], receivedAt: number) {
    if (state === undefined) state = await storedState.getValue(store);
    audiences = await getAudiences();
    if (audiences.length === 0) return setState(null);
    const currentState = state ?? createPublisherState(audiences, lastSentAt);
    return setState(applyFixes(currentState, fixes, receivedAt));
  }

  async function sendPublication({ position, audiences: recipients }: Publication) {
    const audienceIds = recipients.map(({ id }) => id);
    await patchState({ lastAttempt: { fixTime: position.updatedAt, audienceIds } });
    if (audiences.some(({ isConfirmed }) => !isConfirmed)) void sync.requestSync();
    try {
      for (const boatId of uniq(recipients.map((audience) => audience.boatId))) {
        const body = { boatId, ...position, sentAt: Math.floor(clock.now()) };
        await api.sendRequest(positionRoutes.publishPosition, { body });
        await patchState({ lastSentAt: clock.now(), hasFailed: false });
      }
    } catch {
      await patchState({ hasFailed: true });
    }
  }

  async function sendDuePublications() {
    for (;;) {
      const publication = state && getDuePublication(state, audiences, clock.now());
      if (!publication) return;
      await sendPublication(publication);
    }
  }

  async function updatePosition(fixes: Fix[] = []) {
    const receivedAt = clock.now();
    try {
      await stateMutex.runExclusive(() => advanceState(fixes, receivedAt));
      // The running loop sends whatever falls due during its request.
      if (!requestMutex.isLocked()) await requestMutex.runExclusive(sendDuePublications);
    } catch (error) {
      logFailure('updatePosition')(error);
    }
  }

  const subscription = network.isOnline$.pipe(skip(1), filter(Boolean)).subscribe(() => {
    void patchState({ lastAttempt: null }).then(() => updatePosition());
  });

  return {
    status$: status$.pipe(distinctUntilChanged<PublisherStatus>(isEqual)),
    updatePosition,
    stopPublisher: () => subscription.unsubscribe(),
  };
}
