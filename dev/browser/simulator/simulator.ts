import { SECOND_MS } from '@boat-logging/core/time/durations';
import { delay } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import { createClockReplica } from './clock-replica';
import type { DevServerClient } from './dev-server-client';
import { deletePhoneStorage } from './phone-storage';
import { deliverPushes } from './push-delivery';
import { createSimulatedPhone, type PhoneIdentity, type SimulatedPhone } from './simulated-phone';

/** Simulated seconds per real second while a playback runs. */
export const PLAYBACK_RATES = [1, 10, 60, 600];
const DEFAULT_PLAYBACK_RATE = 60;

const STEP_INTERVAL_MS = 100;
/** A longer step slows the playback instead of growing its batch. Hidden tabs step once a second. */
const MAX_STEP_DURATION_MS = SECOND_MS;

interface SimulatorState {
  phoneIdentities: PhoneIdentity[];
  /** Counts removed phones too, so that a name is never reused. */
  createdPhoneCount: number;
  selectedPhoneId: string;
  playbackRate: number;
}

export interface Simulator {
  server: DevServerClient;
  store: StoreApi<SimulatorState>;
  getNow: () => number;
  /** The clock jumps in the next step. The boats sail or idle through the skipped time. */
  skipTime: (durationMs: number) => void;
  getPhone: (phoneId: string) => SimulatedPhone;
  /** Directs the control panel at this phone. */
  selectPhone: (phoneId: string) => void;
  addPhone: () => void;
  /** Deletes the phone's storage. The last phone is replaced with a new one. */
  removePhone: (phoneId: string) => Promise<void>;
  /** Steps the simulation for the life of the page. */
  runLoop: () => Promise<never>;
}

declare global {
  interface Window {
    /** Set on the top-level page, for the app frames. */
    simulator?: Simulator;
  }
}

export function createSimulator(server: DevServerClient): Simulator {
  const clock = createClockReplica(server);
  const initialState: SimulatorState = {
    phoneIdentities: [],
    createdPhoneCount: 0,
    selectedPhoneId: '',
    playbackRate: DEFAULT_PLAYBACK_RATE,
  };
  const store = createStore<SimulatorState>()(persist(() => initialState, { name: 'simulator' }));
  const phones = new Map<string, SimulatedPhone>();
  let pendingSkipMs = 0;

  function bootPhone(identity: PhoneIdentity): void {
    phones.set(identity.id, createSimulatedPhone(identity, clock.now));
  }

  function addPhone(): void {
    const { phoneIdentities, createdPhoneCount } = store.getState();
    const identity = { id: crypto.randomUUID(), name: `Phone ${createdPhoneCount + 1}` };
    bootPhone(identity);
    store.setState({
      phoneIdentities: [...phoneIdentities, identity],
      createdPhoneCount: createdPhoneCount + 1,
      selectedPhoneId: identity.id,
    });
  }

  /** The simulated time to add to a step of `realDurationMs`, stopping where a playback ends. */
  function getFastForwardMs(realDurationMs: number): number {
    const remainingTimesMs = [...phones.values()].flatMap(
      ({ boat }) => boat.getRemainingMs() ?? [],
    );
    if (remainingTimesMs.length === 0) return 0;
    const stepDurationMs = Math.min(realDurationMs, MAX_STEP_DURATION_MS);
    return Math.min(stepDurationMs * (store.getState().playbackRate - 1), ...remainingTimesMs);
  }

  /** Waits for the apps, so that on a slow machine fixes never queue up behind the clock. */
  async function runStep(realDurationMs: number): Promise<void> {
    const jumpMs = pendingSkipMs + getFastForwardMs(realDurationMs);
    pendingSkipMs = 0;
    await clock.advance(jumpMs);
    for (const phone of phones.values()) {
      phone.postDueNotifications();
      deliverPushes(phone, server.store.getState().pushes);
    }
    await Promise.all([...phones.values()].map((phone) => phone.deliverDueFixes()));
  }

  store.getState().phoneIdentities.forEach(bootPhone);
  if (phones.size === 0) addPhone();

  return {
    server,
    store,
    getNow: clock.now,
    skipTime(durationMs) {
      pendingSkipMs += durationMs;
    },
    getPhone(phoneId) {
      const phone = phones.get(phoneId);
      if (!phone) throw new Error(`No simulated phone has the id "${phoneId}"`);
      return phone;
    },
    selectPhone: (selectedPhoneId) => store.setState({ selectedPhoneId }),
    addPhone,
    async removePhone(phoneId) {
      phones.delete(phoneId);
      if (phones.size === 0) addPhone();
      const phoneIdentities = store.getState().phoneIdentities.filter(({ id }) => id !== phoneId);
      store.setState({ phoneIdentities, selectedPhoneId: phoneIdentities[0]?.id });
      await deletePhoneStorage(phoneId);
    },
    async runLoop() {
      let previousStepTime = performance.now();
      for (;;) {
        await delay(STEP_INTERVAL_MS);
        const stepTime = performance.now();
        await runStep(stepTime - previousStepTime).catch(reportError);
        previousStepTime = stepTime;
      }
    },
  };
}
