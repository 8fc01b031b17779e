import { createRuntime } from '@boat-logging/app/src/runtime/runtime';
import type { Services } from '@boat-logging/app/src/services/services';
import { delay } from 'es-toolkit';
import { firstValueFrom } from 'rxjs';
import { DEMO_CREDENTIALS } from '../../server/dev-api';
import type { SimulatedPhone } from '../simulator/simulated-phone';

/** LokiJS saves on a timer, and does not report when it has. */
const DATABASE_SAVE_DELAY_MS = 300;

/** Signs in and syncs without views. The change of `demoStatus` then restarts the app. */
export async function signInToDemo(phone: SimulatedPhone, services: Services): Promise<void> {
  const { auth, accountState$ } = createRuntime(services);
  try {
    await auth.signIn(DEMO_CREDENTIALS);
    const state = await firstValueFrom(accountState$);
    if (state.status === 'signedIn') await state.account.sync.requestSync();
    await delay(DATABASE_SAVE_DELAY_MS);
    phone.store.setState({ demoStatus: 'opened' });
  } catch (error) {
    console.warn(error);
    phone.store.setState({ demoStatus: 'failed' });
  }
}
