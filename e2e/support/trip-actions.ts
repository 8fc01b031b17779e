import type { Phone } from './phone';

/** Starts on Trip Detail. */
export async function chooseTripAction(phone: Phone, name: string | RegExp) {
  await phone.getButton('Trip actions').click();
  await phone.app.getByRole('dialog').getByRole('button', { name }).click();
}
