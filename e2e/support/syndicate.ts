import { acceptInvitation, createBoat, inviteMember } from '@boat-logging/dev/client/boats.ts';
import { signUpUser } from '@boat-logging/dev/client/users.ts';
import { createCredentials } from './phone';
import type { SimulatorPage } from './simulator-page';

const BOAT_DETAILS = { name: 'Petrel', type: 'sail', lengthM: null, homePort: null } as const;

/**
 * Three phones on the Boats tab that share Petrel: Ada owns it, and Ben and then Cy have joined.
 * The accounts and the boat are made through the API, for speed. No permission is granted.
 */
export async function setUpSyndicate(simulator: SimulatorPage) {
  const serverUrl = new URL(simulator.page.url()).origin;
  const [owner, ...coowners] = await Promise.all(
    ['Ada', 'Ben', 'Cy'].map((displayName) =>
      signUpUser(serverUrl, { ...createCredentials(), displayName }),
    ),
  );
  const boatId = await createBoat(owner, BOAT_DETAILS, await simulator.getTime());
  for (const coowner of coowners) {
    await inviteMember(owner, boatId, coowner.email);
    await acceptInvitation(coowner, await simulator.getLatestCode(coowner.email));
  }

  const ada = simulator.getPhone('Phone 1');
  const ben = await simulator.addPhone();
  const cy = await simulator.addPhone();
  await ada.signIn(owner);
  await ben.signIn(coowners[0]);
  await cy.signIn(coowners[1]);
  return { ada, ben, cy };
}
