import { backend, launchSignedIn, tap } from '../../testing';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { storeBillingModule, type StorePurchase } from '../../../modules/store-billing';
import { api, RequestError } from '../../api';

jest.mock('../../config', () => ({ config: { apiUrl: '', localMode: false } }));
jest.mock('../../../modules/store-billing', () => {
  const methods = ['price', 'purchase', 'purchases', 'finish', 'sync', 'addListener'];
  return { storeBillingModule: Object.fromEntries(methods.map((name) => [name, jest.fn()])) };
});

const native = jest.mocked(storeBillingModule as Required<NonNullable<typeof storeBillingModule>>);
const verify = jest.spyOn(api.purchases, 'verify');
const GOOD: StorePurchase = { id: '1', receipt: 'good', isFinished: false };
let held: StorePurchase[];

beforeEach(() => {
  held = [];
  for (const method of [...Object.values(native), verify]) method.mockReset();
  native.price.mockResolvedValue('4,99 €');
  native.purchases.mockImplementation(async () => held);
  native.addListener.mockReturnValue({ remove: jest.fn() });
  verify.mockImplementation(async ({ receipt }) => {
    if (receipt !== 'good') throw new RequestError(receipt as 'receipt_in_use', 422);
    backend.makePro();
    return { status: 'paid', user: await api.accounts.me() };
  });
});

async function buy() {
  await launchSignedIn('settings/pro');
  await screen.findByText('4,99 €, one-time purchase');
  await tap('Buy Pro');
}

test("buys for the signed-in user, and finishes only after the server's answer", async () => {
  native.purchase.mockImplementation(async () => ((held = [GOOD]), 'purchased'));
  await buy();
  await screen.findByText('You have Pro');

  expect(native.purchase).toHaveBeenCalledWith('pro', backend.user.id);
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  expect(verify).toHaveBeenCalledWith({ store, receipt: 'good' });
  await waitFor(() => expect(native.finish).toHaveBeenCalledWith('1'));
  expect(screen.queryByText('Test purchase')).toBeNull();
});

test('grants a purchase that a parent approves later', async () => {
  native.purchase.mockResolvedValue('pending');
  await buy();
  await screen.findByText(/Your payment is pending/);

  held = [GOOD];
  await act(async () => native.addListener.mock.calls.at(-1)![1]());
  expect(await screen.findByText('You have Pro')).toBeTruthy();
});

test('says so when the store refuses the purchase', async () => {
  native.purchase.mockRejectedValue(new Error('Google Play answered 3'));
  await buy();
  expect(await screen.findByText("The purchase didn't go through")).toBeTruthy();
});

test('offers a retry when the store has no price', async () => {
  native.price.mockRejectedValueOnce(new Error('Offline'));
  await launchSignedIn('settings/pro');
  await screen.findByText("Can't reach the store, try again");
  await tap('Retry');
  expect(await screen.findByText('4,99 €, one-time purchase')).toBeTruthy();
});

test('Restore sends finished purchases too, past a refunded one and a declined password', async () => {
  held = [
    { id: '0', receipt: 'receipt_refunded', isFinished: true },
    { ...GOOD, isFinished: true },
  ];
  native.sync.mockRejectedValue(new Error('Cancelled'));
  await launchSignedIn('settings/pro');
  expect(verify).not.toHaveBeenCalled();
  await tap('Restore');
  expect(await screen.findByText('Pro is restored')).toBeTruthy();
});

test("leaves another account's purchase unfinished, and names the cause", async () => {
  held = [{ ...GOOD, receipt: 'receipt_in_use' }];
  await launchSignedIn('settings/pro');
  await tap('Restore');
  expect(await screen.findByText('This purchase belongs to another account')).toBeTruthy();
  expect(native.finish).not.toHaveBeenCalled();
});
