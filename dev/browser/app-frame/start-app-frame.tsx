import './app-frame.css';
import { startApp } from '@boat-logging/app/src/start-app';
import { Toaster } from 'burnt/web';
import { createRoot } from 'react-dom/client';
import { BehaviorSubject, queueScheduler } from 'rxjs';
import { DEV_PATHS } from '../../server/dev-api';
import { signInToDemo } from './demo-sign-in';
import { createFakeServices } from './fake-services';
import { isolateFrameHistory } from './frame-history';

/** Runs the app on the simulated phone whose id is the name of this frame. */
export function startAppFrame(): void {
  const { simulator } = window.parent;
  if (!simulator) throw new Error('window.parent.simulator is not set');
  const phone = simulator.getPhone(window.name);

  // This is the frame's only subscription to the parent page, so unloading leaves none behind.
  const state$ = new BehaviorSubject(phone.store.getState());
  // The scheduler keeps states in order when a subscriber itself changes the state.
  const unsubscribe = phone.store.subscribe((state) =>
    queueScheduler.schedule(() => state$.next(state)),
  );
  window.addEventListener('pagehide', () => {
    unsubscribe();
    phone.handleAppExit();
  });

  // Events do not bubble out of a frame.
  window.addEventListener('click', () => simulator.selectPhone(phone.id), { capture: true });
  isolateFrameHistory();

  const container = document.body.appendChild(document.createElement('div'));
  createRoot(container).render(
    <>
      <link rel="stylesheet" href={simulator.server.url + DEV_PATHS.leafletCss} />
      {/* Like a native toast, it does not intercept taps. */}
      <Toaster position="top-center" theme="system" style={{ pointerEvents: 'none' }} />
    </>,
  );

  const services = createFakeServices(simulator, phone, state$);
  if (state$.value.demoStatus === 'signingIn') void signInToDemo(phone, services);
  else startApp(services);
}
