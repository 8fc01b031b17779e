import { randomUUID } from 'node:crypto';
import { chatRoutes } from '@boat-logging/core/chat/routes';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';
import { signUpChatUser } from '../../../../server/test/chat-client';
import {
  failRequest,
  loseResponse,
  setUpTestPhones,
  silenceWarnings,
} from '../../../test/test-phone';
import { NetworkError } from '../../api/errors';
import { sendMessage } from './actions';
import { observeDraft, observeUnsentMessages, saveDraft } from './local-messages';

const { server, signUp } = await setUpTestPhones();

async function setUpChat(kind) {
  const { phone } = await signUp('Ada');
  const ben = await signUpChatUser(server, 'Ben');
  const { threadId } = await phone.account.api.sendRequest(chatRoutes.openDirectThread, {
    params: { id: ben.userId },
  });
  const message = { id: randomUUID(), kind, body: 'Engine out', position: null };
  return { phone, ben, threadId, message, path: `/threads/${threadId}/messages` };
}

test('resending after a lost response makes no duplicate', async () => {
  const { phone, ben, threadId, message, path } = await setUpChat('text');
  const restoreNetwork = phone.interceptRequests(path, loseResponse);
  await expect(sendMessage(phone.account, { threadId }, message)).rejects.toThrow(NetworkError);
  restoreNetwork();
  await sendMessage(phone.account, { threadId }, message);

  expect(await ben.getBodies(threadId)).toEqual(['Engine out']);
  expect(await firstValueFrom(observeUnsentMessages(phone.account, { threadId }))).toEqual([]);
});

test('a failed request for assistance is kept after a relaunch, and is not sent by a sync', async () => {
  const { phone, ben, threadId, message, path } = await setUpChat('assist');
  phone.interceptRequests(path, failRequest);
  await expect(sendMessage(phone.account, { threadId }, message)).rejects.toThrow(NetworkError);
  const relaunched = phone.relaunchApp();
  await relaunched.waitUntilLoaded();
  await relaunched.runSync();

  expect(await firstValueFrom(observeUnsentMessages(relaunched.account, { threadId }))).toEqual([
    message,
  ]);
  expect(await ben.getBodies(threadId)).toEqual([]);
});

test('a full disk does not stop a message', async () => {
  silenceWarnings();
  const { phone, ben, threadId, message } = await setUpChat('assist');
  phone.failWrites('local_value');
  await sendMessage(phone.account, { threadId }, message);
  expect(await ben.getBodies(threadId)).toEqual(['Engine out']);
});

test('a message addressed only to its peer opens their thread', async () => {
  const { phone, ben, threadId, message } = await setUpChat('assist');
  await sendMessage(phone.account, { peerId: ben.userId }, message);
  expect(await ben.getBodies(threadId)).toEqual(['Engine out']);
});

test('a message that failed before its thread was known is listed in that thread', async () => {
  const { phone, ben, threadId, message } = await setUpChat('assist');
  const peerId = ben.userId;
  phone.interceptRequests(`/users/${peerId}/thread`, failRequest);
  await expect(sendMessage(phone.account, { peerId }, message)).rejects.toThrow(NetworkError);

  const unsentMessages$ = observeUnsentMessages(phone.account, { threadId, peerId });
  expect(await firstValueFrom(unsentMessages$)).toEqual([message]);
});

test('a draft begun before its thread was known is replaced by its continuation', async () => {
  const { phone, ben, threadId } = await setUpChat('text');
  const address = { threadId, peerId: ben.userId };
  await saveDraft(phone.account, { peerId: ben.userId }, 'Engine');
  await saveDraft(phone.account, address, 'Engine out');
  expect(await firstValueFrom(observeDraft(phone.account, address))).toBe('Engine out');
});
