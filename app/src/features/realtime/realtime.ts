import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { Channel, ChannelEvent } from '@boat-logging/core/realtime/events';
import { Observable, type Subscriber } from 'rxjs';
import type { AccountContext } from '../../runtime/account-context';
import { startConnection } from './connection';
import { observeVesselLists } from './vessel-lists';

interface ChannelRequest {
  channel: Channel;
  /** Required by `nearby`. Its observers share one centre, the latest requested. */
  centre?: Coordinates;
}

interface ChannelState {
  subscribers: Set<Subscriber<ChannelEvent>>;
  centre?: Coordinates;
  isSubscribed: boolean;
}

export interface Realtime {
  /** Emits the current value on subscription. */
  isConnected$: Observable<boolean>;
  /** Emits `subscribed` once the channel is live, and again after every reconnection. */
  observeChannel: (channel: Channel) => Observable<ChannelEvent>;
  /** The live list, from the first snapshot on. It is empty while the channel is denied. */
  observeVessels: (request: ChannelRequest) => Observable<Vessel[]>;
  stopRealtime: () => void;
}

/** Multiplexes channels over one socket, with one server subscription for each channel. */
export function startRealtime(
  context: AccountContext,
  isSessionExpired$: Observable<boolean>,
): Realtime {
  const connection = startConnection(context, isSessionExpired$);
  const states = new Map<Channel, ChannelState>();

  function sendSubscribe(channel: Channel, state: ChannelState) {
    state.isSubscribed = false;
    connection.sendFrame({ kind: 'subscribe', channel, centre: state.centre });
  }

  function observeEvents({ channel, centre }: ChannelRequest, { needsSnapshot = false } = {}) {
    return new Observable<ChannelEvent>((subscriber) => {
      const state: ChannelState = states.get(channel) ?? {
        subscribers: new Set(),
        isSubscribed: false,
      };
      states.set(channel, state);
      state.subscribers.add(subscriber);
      // `centre` may be a whole fix, whose other fields the server would refuse.
      if (centre) state.centre = { lat: centre.lat, lon: centre.lon };
      if (state.isSubscribed && !needsSnapshot) subscriber.next({ type: 'subscribed' });
      else sendSubscribe(channel, state);

      return () => {
        state.subscribers.delete(subscriber);
        if (state.subscribers.size > 0) return;
        states.delete(channel);
        connection.sendFrame({ kind: 'unsubscribe', channel });
      };
    });
  }

  function dispatchEvent(channel: Channel, event: ChannelEvent) {
    const state = states.get(channel);
    if (!state) return;
    if (event.type === 'subscribed') state.isSubscribed = true;
    if (event.type === 'denied') state.isSubscribed = false;
    for (const subscriber of [...state.subscribers]) subscriber.next(event);
  }

  connection.frame$.subscribe((frame) => {
    if (frame.kind === 'event') dispatchEvent(frame.channel, frame.event);
  });
  connection.isConnected$.subscribe((isConnected) => {
    for (const [channel, state] of states) {
      if (isConnected) sendSubscribe(channel, state);
      else state.isSubscribed = false;
    }
  });

  return {
    isConnected$: connection.isConnected$,
    observeChannel: (channel) => observeEvents({ channel }),
    observeVessels: (request) =>
      observeVesselLists(observeEvents(request, { needsSnapshot: true })),
    stopRealtime: connection.stopConnection,
  };
}
