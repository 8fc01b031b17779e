import { loadSession } from '@boat-logging/app/src/runtime/session-storage';
import { Icon } from '@boat-logging/app/src/ui/icon';
import { useStore } from 'zustand';
import { createFakeSecureStore } from '../app-frame/fake-storage';
import { createLegPlayback } from '../simulator/playback';
import { DEMO_VOYAGE } from '../simulator/sample-voyages';
import { Button, ErrorMessage } from '../ui/controls';
import type { PhoneProps } from '../ui/phone-props';

/** Takes a new phone if `phone` is signed in, so that nobody is signed out. */
async function openDemo({ simulator, phone }: PhoneProps): Promise<void> {
  if (await loadSession(createFakeSecureStore(phone.id))) simulator.addPhone();
  const demoPhone = simulator.getPhone(simulator.store.getState().selectedPhoneId);
  demoPhone.store.setState({
    demoStatus: 'signingIn',
    isAirplaneMode: false,
    locationPermission: 'always',
    notificationPermission: 'granted',
    cameraPermission: 'granted',
    libraryPermission: 'granted',
  });
  demoPhone.openApp();
  const { name, origin, legs } = DEMO_VOYAGE;
  demoPhone.loadPlayback(createLegPlayback(name, origin, legs));
}

export function DemoOffer({ simulator, phone }: PhoneProps) {
  const isDemoReady = useStore(simulator.server.store, (state) => state.isDemoReady);
  const demoStatus = useStore(phone.store, (state) => state.demoStatus);
  if (!isDemoReady || demoStatus === 'opened') return null;

  const isSigningIn = demoStatus === 'signingIn';
  return (
    <section className="demo-offer" aria-label="Demo">
      <Button disabled={isSigningIn} onClick={() => void openDemo({ simulator, phone })}>
        <Icon name="sail-boat" color="onSignal" />
        {isSigningIn ? 'Opening the demo…' : 'Open the demo'}
      </Button>
      <p className="hint">A season of trips, a shared boat and a flotilla. No sign-up.</p>
      {demoStatus === 'failed' && <ErrorMessage message="Couldn't sign in to the demo account." />}
    </section>
  );
}
