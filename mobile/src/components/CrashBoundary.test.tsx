import * as Sentry from '@sentry/react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { config } from '../config';
import { startCrashReports } from '../device/crashReports';
import { CrashBoundary } from './CrashBoundary';

const mockSent: string[] = [];

// The real SDK, with a transport that keeps what would have been sent.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope: unknown) => (mockSent.push(JSON.stringify(envelope)), {}),
    flush: async () => true,
  });
  return { ...sentry, init: jest.fn((options) => sentry.init({ ...options, transport })) };
});

const TOKEN = 'q3J8vXo0cN5mB7tY2wZk9LhR4sD6fG1aE-uP_iO0xCw';
const SEARCH = 'https://api.example/geocode?q=Elbchaussee&lat=53.55231&lng=9.93512';
const PRIVATE = ['53.55', '9.93', 'Elbchaussee', 'Ottensen', 'anna@', TOKEN];

let failure: Error | null;

function Screen() {
  if (failure) throw failure;
  return <Text>My Runs</Text>;
}

function crash(error: Error) {
  failure = error;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  render(<Screen />, { wrapper: CrashBoundary });
}

afterAll(() => Sentry.close());

test('a crash offers a retry, and without a DSN Sentry stays off', () => {
  startCrashReports();
  crash(new Error('Broken'));
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  failure = null;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('My Runs')).toBeTruthy();
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report holds the error, but no coordinates, search text, address or token', async () => {
  config.sentryDsn = 'http://key@127.0.0.1/1';
  startCrashReports();
  await waitFor(() => expect(Sentry.init).toHaveBeenCalled(), { timeout: 30_000 });
  Sentry.addBreadcrumb({ category: 'fetch', data: { url: SEARCH } });
  Sentry.addBreadcrumb({ category: 'console', message: 'Searching for Ottensen' });
  Sentry.setUser({ email: 'anna@example.org' });
  Sentry.setExtra('request', { headers: { Authorization: `Bearer ${TOKEN}` } });

  const cause = new Error(`No place "Ottensen" near 53.55231, 9.93512 for anna@example.org`);
  crash(new TypeError(`Could not draw ${SEARCH} with ${TOKEN}`, { cause }));

  await waitFor(() => expect(mockSent.join()).toContain('Could not draw'));
  const sent = mockSent.join().replace(/"(timestamp|sent_at)":[^,]*/g, '');
  expect(sent).toMatch(/TypeError.*"stacktrace"/);
  expect(sent).toContain('No place');
  expect(PRIVATE.filter((secret) => sent.includes(secret))).toEqual([]);
  // Native crashes bypass the JavaScript side, so these must reach the native SDK.
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ enableNetworkBreadcrumbs: false, maxBreadcrumbs: 0 }),
  );
});
