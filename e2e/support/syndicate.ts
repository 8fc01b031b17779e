import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext } from '@playwright/test';
import { createCredentials } from './phone';
import type { SimulatorPage } from './simulator-page';

async function signUpUser(request: APIRequestContext, displayName: string) {
  const credentials = createCredentials();
  const signUpResponse = await request.post('/auth/signup', {
    data: { ...credentials, displayName },
    failOnStatusCode: true,
  });
  const { user, accessToken } = await signUpResponse.json();

  /** A POST if there is `data`, else a GET. */
  async function sendRequest(path: string, data?: object) {
    const response = await request.fetch(path, {
      method: data ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${accessToken}` },
      data,
      failOnStatusCode: true,
    });
    return response.json();
  }

  return { id: user.id, credentials, sendRequest };
}

type ApiUser = Awaited<ReturnType<typeof signUpUser>>;

async function createBoat(owner: ApiUser, createdAt: number) {
  const boatId = randomUUID();
  const details = { name: 'Petrel', type: 'sail', lengthM: null, homePort: null };
  const fields = { ...details, ownerId: owner.id, createdAt };
  const { outcomes } = await owner.sendRequest('/sync/push', {
    entries: [{ id: randomUUID(), name: 'boat.create', scopeId: boatId, entityId: boatId, fields }],
  });
  expect(outcomes).toMatchObject([{ status: 'applied' }]);
  return boatId;
}

/**
 * Three phones on the Boats tab that share Petrel: Ada owns it, and Ben and then Cy have joined.
 * The accounts and the boat are made through the API, for speed. No permission is granted.
 */
export async function setUpSyndicate(simulator: SimulatorPage) {
  const [owner, ...coowners] = await Promise.all(
    ['Ada', 'Ben', 'Cy'].map((name) => signUpUser(simulator.page.request, name)),
  );
  const boatId = await createBoat(owner, await simulator.getTime());
  for (const coowner of coowners) {
    const { email } = coowner.credentials;
    await owner.sendRequest(`/boats/${boatId}/invitations`, { email });
    const { invitations } = await coowner.sendRequest('/invitations');
    const code = await simulator.getLatestCode(email);
    await coowner.sendRequest(`/invitations/${invitations[0].id}/accept`, { code });
  }

  const ada = simulator.getPhone('Phone 1');
  const ben = await simulator.addPhone();
  const cy = await simulator.addPhone();
  await ada.signIn(owner.credentials);
  await ben.signIn(coowners[0].credentials);
  await cy.signIn(coowners[1].credentials);
  return { ada, ben, cy };
}
