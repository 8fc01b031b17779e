import { beforeEach, expect, test } from 'vitest';
import { stubLocalStorage } from '../../test/stub-local-storage';
import { deliverPushes } from './push-delivery';
import { createSimulatedPhone } from './simulated-phone';

const PUSH = {
  id: 'ticket',
  to: 'ExponentPushToken[id]',
  title: 'Ana',
  body: 'Hello',
  data: { path: '/chat/1' },
  expiresAt: Infinity,
};

let phone;

beforeEach(stubLocalStorage);
beforeEach(() => {
  phone = createSimulatedPhone({ id: 'id', name: 'Phone 1' }, Date.now);
  phone.store.setState({ notificationPermission: 'granted' });
});

test('a push is posted once', () => {
  deliverPushes(phone, [PUSH]);
  deliverPushes(phone, [PUSH]);

  expect(phone.store.getState().notifications).toMatchObject([{ title: 'Ana', path: '/chat/1' }]);
});

test.each([{ to: 'ExponentPushToken[other]' }, { expiresAt: 0 }])(
  'a push with %o is not posted',
  (overrides) => {
    deliverPushes(phone, [{ ...PUSH, ...overrides }]);

    expect(phone.store.getState().notifications).toEqual([]);
  },
);

test('a push is held until airplane mode ends', () => {
  phone.store.setState({ isAirplaneMode: true });
  deliverPushes(phone, [PUSH]);
  expect(phone.store.getState().notifications).toHaveLength(0);

  phone.store.setState({ isAirplaneMode: false });
  deliverPushes(phone, [PUSH]);
  expect(phone.store.getState().notifications).toHaveLength(1);
});
