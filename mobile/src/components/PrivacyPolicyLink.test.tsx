import { backend, launchApp, launchSignedIn, tap } from '../testing';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { beginSession } from '../stores/session';

test.each([
  ['Running Routes', () => launchApp()],
  ['Bring in your runs', () => beginSession(backend.startSession()).then(() => launchApp())],
  ['Settings', () => launchSignedIn('settings')],
])('the screen "%s" links the privacy policy', async (title, launch) => {
  jest.mocked(Linking.openURL).mockClear();
  await launch();
  await screen.findByRole('heading', { name: title });
  await tap('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/privacy');
});
