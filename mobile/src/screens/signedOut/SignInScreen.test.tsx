import {
  backend,
  launchApp,
  launchSignedIn,
  restartApp,
  setOffline,
  tap,
  typeInto,
} from '../../testing';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { keychain } from '../../testing/keychain';

async function askForCode(email = 'ada@example.org') {
  await typeInto('E-mail address', email);
  await tap('Send code');
}

test('a right code signs in, and the token goes into the keychain alone', async () => {
  await launchApp();
  await askForCode('  Ada@Example.org ');
  await typeInto('Code', '000 000');
  await screen.findByRole('button', { name: 'Allow' });

  expect(backend.requestsTo('POST /auth/code')[0].body).toEqual({
    email: 'ada@example.org',
    lang: 'en',
  });
  const [token] = keychain.values();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(token).toBeTruthy();
  expect(JSON.stringify(stored)).not.toContain(token);
});

test('an invalid address is refused beside its field, without a request', async () => {
  await launchApp();
  await askForCode('ada@example');
  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(backend.requests).toEqual([]);
});

test('a wrong code shows an inline error, and the address is kept for another try', async () => {
  await launchApp();
  await askForCode();
  await typeInto('Code', '123456');
  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  await tap('Use another address');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('ada@example.org');
});

test('an unreachable server says so', async () => {
  await launchApp();
  await setOffline(true);
  await askForCode();
  expect(await screen.findByText("Can't reach server, try again")).toBeOnTheScreen();
});

test('the language picked here goes for the screen, the mail and the account', async () => {
  await launchApp();
  await tap('DE', 'radio');
  await typeInto('E-Mail-Adresse', 'ada@example.org');
  await tap('Code senden');
  await typeInto('Code', '000000');
  await screen.findByRole('button', { name: 'Erlauben' });
  expect(backend.requestsTo('POST /auth/code')[0].body).toMatchObject({ lang: 'de' });
  expect(backend.user.locale).toBe('de');
});

test('a session survives a restart, also offline', async () => {
  await launchSignedIn();
  await setOffline(true);
  await restartApp('settings');
  expect(await screen.findByText(backend.user.email)).toBeOnTheScreen();
});

test('an expired session leads back to Sign-in', async () => {
  await launchSignedIn();
  backend.expireSessions();
  await restartApp();
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(keychain.size).toBe(0);
});
