import { expect, test } from '../support/fixtures';
import { checkScreen } from '../support/check-screen';

test('a 65 min trip has weather at the start, 30 min, 60 min and the end', async ({ phone }) => {
  await phone.setUpAccount();

  await phone.recordTrip({ minutes: 65, speedKn: 5 });

  const rows = phone.getTimelineRows('Weather');
  await expect(rows).toHaveText(Array(4).fill(/[NESW]+ \d+ kn/));
  await rows.last().scrollIntoViewIfNeeded();
  await checkScreen(phone, 'timeline-weather');
});
