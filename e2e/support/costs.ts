import type { Phone } from './phone';

/** Goes from Boats to Petrel's Costs. */
export async function openCosts(phone: Phone) {
  await phone.getButton(/^Petrel/).click();
  await phone.getButton(/^Costs/).click();
}

export function getPartRow(phone: Phone, name: string) {
  return phone.app.getByRole('listitem', { name, exact: true });
}

export async function fillShares(phone: Phone, sharesByName: Record<string, string>) {
  for (const [name, share] of Object.entries(sharesByName)) {
    await phone.getField(`${name}'s share`).fill(share);
  }
}
