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

export function getPartRow(phone: Phone, name: string) {
  return phone.app.getByRole('listitem', { name, exact: true });
}

export async function fillShares(phone: Phone, sharesByName: Record<string, string>) {
  for (const [name, share] of Object.entries(sharesByName)) {
    await phone.getField(`${name}'s share`).fill(share);
  }
}
