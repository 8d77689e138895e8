import { backend, launchSignedIn, restartApp, tap } from '../../testing';

import { act, screen } from '@testing-library/react-native';
import { useSession } from '../../stores/session';

const VERIFY = 'POST /purchase/verify';
const isPro = () => useSession.getState().session!.user.isPro;

async function buy(outcome: string) {
  await tap(outcome, 'radio');
  await screen.findByText(/one-time purchase/);
  await tap('Buy Pro');
}

beforeEach(() => launchSignedIn('settings/pro'));

test('a paid purchase grants Pro, and is not sent again', async () => {
  await buy('Paid');
  await screen.findByText('You have Pro');
  await restartApp('settings/pro');
  await screen.findByText('You have Pro');
  expect(backend.requestsTo(VERIFY)).toHaveLength(1);
});

test.each([
  ['Pending', /Your payment is pending/],
  ['Cancelled', /Purchase cancelled/],
  ['Failed', "The purchase didn't go through"],
])('a purchase that ends as %s says so and grants nothing', async (outcome, message) => {
  await buy(outcome);
  expect(await screen.findByText(message)).toBeTruthy();
  expect(isPro()).toBe(false);
});

test('a purchase whose verification was cut off completes at the next launch', async () => {
  backend.failNext(VERIFY, 'unavailable');
  await buy('Paid');
  expect(await screen.findByText(/Your purchase is safe/)).toBeTruthy();
  expect(isPro()).toBe(false);

  await restartApp('settings/pro');
  expect(await screen.findByText('You have Pro')).toBeTruthy();
});

test("Restore re-reads the server's flag", async () => {
  await tap('Restore');
  expect(await screen.findByText('No completed purchase was found')).toBeTruthy();
  await act(async () => backend.makePro());
  await screen.findByRole('button', { name: 'Restore', busy: false });
  await tap('Restore');
  expect(await screen.findByText('You have Pro')).toBeTruthy();
});
