import { backend, launchApp, restartApp, tap } from '../../testing';

import { screen } from '@testing-library/react-native';
import { beginSession } from '../../stores/session';

beforeEach(async () => {
  await beginSession(backend.startSession());
  await launchApp();
});

test('marks the fixed runs as samples, imports them, and asks only once', async () => {
  expect(await screen.findByText(/sample runs stand in for a watch/)).toBeTruthy();
  await tap('Allow');
  expect(await screen.findByText('5 runs')).toBeTruthy();

  await restartApp();
  for (const name of [/^5\.24 km/, /^12\.08 km/, /^0\.30 km/]) {
    expect(await screen.findByRole('button', { name })).toBeTruthy();
  }
});

test("after a refusal, the panel's Settings button offers the choice again", async () => {
  await tap("Don't allow");
  expect(await screen.findByText('Allow workout access in Settings')).toBeTruthy();
  await tap('Settings');
  await tap('Allow');
  expect(await screen.findByText('5 runs')).toBeTruthy();
});
