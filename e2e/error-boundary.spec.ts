import { expect, test } from './support/fixtures';
import { checkScreen } from './support/check-screen';

/** Only readouts format one decimal, so this fault reaches the screens and not the recorder. */
function injectRenderError(phone) {
  return phone.app.locator('body').evaluateHandle(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (digitCount) {
      if (digitCount === 1) throw new Error('Injected render error');
      return toFixed.call(this, digitCount);
    };
    return () => (Number.prototype.toFixed = toFixed);
  });
}

test('the recorder keeps running while a screen has crashed', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();
  const restoreFormatting = await injectRenderError(phone);
  await expect(phone.getHeading('This screen could not open')).toBeVisible();
  await checkScreen(phone, 'error-screen');

  await phone.controls.sailLeg({ distanceNm: 1, speedKn: 6 });
  await restoreFormatting.evaluate((restore) => void restore());
  await phone.getButton('Try again').click();

  await phone.openTab('Track');
  await expect(phone.getReadout('Distance')).toHaveAccessibleName('Distance: 1.0 nm');
});

test('the other tabs stay usable while Track has crashed', async ({ phone }) => {
  await phone.setUpAccount();
  await phone.startTrip();
  await injectRenderError(phone);
  await expect(phone.getHeading('This screen could not open')).toBeVisible();

  await phone.openTab('Settings');

  await expect(phone.getButton('Export my data')).toBeVisible();
});
