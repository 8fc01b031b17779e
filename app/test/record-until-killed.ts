// The child process of the SIGKILL test. It resumes the trip in the directory that it is given,
// and reports the index of each fix once the background task for that fix has completed.
import { createRuntime } from '../src/runtime/runtime';
import { createTestDevice } from './test-device';

process.once('message', async ({ serverUrl, directory, fixes }) => {
  const device = createTestDevice(serverUrl, directory);
  device.isForeground$.next(false);
  device.isOnline$.next(false);
  createRuntime(device.services);

  for (const [index, fix] of fixes.entries()) {
    await device.fixHandler([fix]);
    await new Promise((resolve) => process.send(index, resolve));
  }
});
