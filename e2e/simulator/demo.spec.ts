import { expectAccessible } from '../support/accessibility';
import { expect, test as base } from '../support/fixtures';

// A worker fixture gives this file its own server, so no other test sees the demo's boats.
const test = base.extend<object, { demo: undefined }>({
  demo: [
    async ({ server }, use) => {
      // The demo imports JSON files, so it loads after the fixtures' import hooks.
      const { startDemo } = await import('@boat-logging/dev/demo/start-demo.ts');
      const stopDemo = await startDemo(server);
      await use(undefined);
      await stopDemo();
    },
    { scope: 'worker', auto: true },
  ],
});

test.use({ viewport: { width: 1280, height: 720 } });

test('a newcomer opens the demo and records a trip without typing', async ({
  page,
  simulator,
  phone,
}) => {
  const demoButton = simulator.panel.getByRole('button', { name: 'Open the demo' });
  await expect(demoButton).toBeInViewport({ ratio: 1 });
  await expectAccessible(page.mainFrame(), 'the Helm');

  await demoButton.click();
  await expect(phone.getButton('Start')).toBeInViewport({ ratio: 1 });
  await phone.startTrip();
  await phone.controls.finishPlayback();
  await expect(phone.controls.getBoatStatus()).toContainText('Tap Stop');
  await phone.stopTrip();

  await expect(phone.getReadout('Distance')).toHaveAccessibleName(/^Distance: 2\.5 /);
  await expect(phone.getText('Synced')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.openTab('Logbook');
  await expect(phone.getButton(/^Round the cans/)).toBeVisible();
});
