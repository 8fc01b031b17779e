import { createRoot } from 'react-dom/client';
import { Page } from './ui/page';
import { SimulatorView } from './simulator-view';
import { connectToDevServer } from './simulator/dev-server-client';
import { createSimulator } from './simulator/simulator';

/** `npm run dev` sets the variable. An exported build is served by the dev server itself. */
const SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? window.location.origin;

/** Resolves once no other tab runs the simulator: two tabs would overwrite each other's databases. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request('simulator', () => {
      resolve();
      // The lock is held until this promise settles or the page unloads.
      return new Promise(() => undefined);
    });
  });
}

export async function startSimulator(): Promise<void> {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no #root element');
  const root = createRoot(container);
  const showMessage = (message: string) =>
    root.render(
      <Page>
        <p className="page-message">{message}</p>
      </Page>,
    );

  showMessage('The Helm is open in another tab. Close that tab to use it here.');
  await acquireTabLock();

  showMessage(`Waiting for the dev server at ${SERVER_URL}. Start it with "npm run dev".`);
  const simulator = createSimulator(await connectToDevServer(SERVER_URL));
  window.simulator = simulator;
  root.render(
    <Page>
      <SimulatorView simulator={simulator} />
    </Page>,
  );
  await simulator.runLoop();
}
