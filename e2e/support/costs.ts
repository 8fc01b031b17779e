import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** Goes from Boats to Petrel's Costs. */
export async function openCosts(phone: Phone) {
  await phone.getButton(/^Petrel/).click();
  await phone.getButton(/^Costs/).click();
}

export async function waitUntilSynced(phone: Phone, costTitle: string) {
  const row = phone.getButton(new RegExp(`^${costTitle}`));
  await expect(row).toBeVisible();
  await expect(row).not.toContainText('sync');
}

/** Goes to the Balances view of Costs. Each of `debts` has the form "Ben owes you 33.33 GBP". */
export async function expectDebts(phone: Phone, debts: string[]) {
  await phone.getRadio('Balances').click();
  for (const debt of debts) await expect(phone.getButton(`${debt} Settle up`)).toBeVisible();
  await expect(phone.getButton(/Settle up$/)).toHaveCount(debts.length);
}

export function getPartRow(phone: Phone, name: string) {
  return phone.app.getByRole('listitem', { name, exact: true });
}

export async function fillShares(phone: Phone, sharesByName: Record<string, string>) {
  for (const [name, share] of Object.entries(sharesByName)) {
    await phone.getField(`${name}'s share`).fill(share);
  }
}
