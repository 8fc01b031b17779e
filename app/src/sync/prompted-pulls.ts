import type { ChannelEvent } from '@boat-logging/core/realtime/events';
import { delayWhen, first, type Observable, type Subscription } from 'rxjs';
import { logFailure } from '../runtime/log-failure';
import type { Store } from '../store/store';
import { pullState } from './pull';
import type { Sync } from './sync';

async function needsPull(store: Store, event: ChannelEvent): Promise<boolean> {
  if (event.type === 'subscribed' || event.type === 'scopeRemoved') return true;
  if (event.type !== 'scopeChanged') return false;
  const { cursors } = await pullState.getValue(store);
  return !cursors.some(
    ({ scopeId, cursor }) => scopeId === event.scopeId && cursor >= event.version,
  );
}

/** Syncs when the user's channel reports a change that this phone does not have. */
export function startPromptedPulls(
  store: Store,
  sync: Sync,
  userEvent$: Observable<ChannelEvent>,
): Subscription {
  // The attempt that pushes a change also pulls it, so a phone's own changes cost no second pull.
  const idle$ = sync.status$.pipe(first(({ isSyncing }) => !isSyncing));

  async function pullIfNeeded(event: ChannelEvent) {
    if (await needsPull(store, event)) await sync.requestSync();
  }

  return userEvent$
    .pipe(delayWhen(() => idle$))
    .subscribe((event) => void pullIfNeeded(event).catch(logFailure('pullIfNeeded')));
}
