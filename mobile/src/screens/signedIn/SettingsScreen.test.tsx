import { backend, launchSignedIn, tap, typeInto } from '../../testing';

import { screen, waitFor } from '@testing-library/react-native';

test('the display name is checked, then saved', async () => {
  await launchSignedIn('settings');
  await tap(/Display name/);
  await typeInto('Name', 'A');
  await tap('Save');
  await screen.findByText('Name must be 2 to 30 characters');
  await typeInto('Name', ' Ada ');
  await tap('Save');
  await screen.findByText('Ada');
  expect(backend.user.displayName).toBe('Ada');
});

test('language and units change the app and the account', async () => {
  await launchSignedIn('settings');
  await tap(/Language/);
  await tap('Deutsch', 'radio');
  await tap(/Einheiten/);
  await tap('Meilen', 'radio');
  await waitFor(() => expect(backend.user).toMatchObject({ locale: 'de', units: 'mi' }));
});

test('deleting the account asks first, and a failure changes nothing', async () => {
  await launchSignedIn('settings');
  await tap(/Delete account/);
  await tap('Cancel');
  expect(backend.requestsTo('DELETE /me')).toEqual([]);

  backend.failNext('DELETE /me', 'unavailable');
  await tap(/Delete account/);
  await tap('Delete');
  await screen.findByText('The server is unavailable, try again shortly');

  await tap(/Delete account/);
  await tap('Delete');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});
