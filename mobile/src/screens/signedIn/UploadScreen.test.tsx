import { backend, launchSignedIn, restartApp, setOffline, tap, typeInto } from '../../testing';

import type { RouteUpload } from '@running-routes/core/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useUploadQueue } from '../../stores/uploadQueue';

const POST = 'POST /routes';
const LOOP = /^5\.24 km/;

async function openForm(run = LOOP) {
  await launchSignedIn(undefined, { watchRuns: true });
  await tap(run);
  await tap('Upload');
  await screen.findByLabelText('Title');
}

async function submit(title = 'River loop') {
  await typeInto('Title', title);
  await tap('Upload');
}

const switchTrim = (isOn: boolean) =>
  act(async () => fireEvent(screen.getByLabelText('Hide start and finish'), 'valueChange', isOn));

const sentBodies = () => backend.requestsTo(POST).map(({ body }) => body as RouteUpload);

it('uploads the trimmed route with the suggested place, and returns to the run', async () => {
  await openForm();
  await screen.findByDisplayValue('Hamburg');
  await submit();
  await screen.findByRole('button', { name: 'View' });
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(backend.routes).toMatchObject([
    { title: 'River loop', placeName: 'Hamburg', isLoop: true },
  ]);
  expect(backend.routes[0]!.distanceM).toBeLessThan(5040);

  await restartApp();
  expect(await screen.findByRole('button', { name: LOOP })).toHaveTextContent(/Uploaded/);
});

it('says what shows with the trim off, and asks only about the rough area of the start', async () => {
  await openForm();
  await switchTrim(false);
  screen.getByText(/Everyone will see exactly where you started and finished/);
  await switchTrim(true);
  await submit();
  await screen.findByRole('button', { name: 'View' });
  expect(backend.requestsTo('GET /reverse').map(({ query }) => query)).toEqual([
    { lat: expect.stringMatching(/^53\.555?$/), lng: '9.935', lang: 'en' },
  ]);
});

it('keeps a typed place when the suggestion comes late', async () => {
  const release = backend.holdNextAnswer('GET /reverse');
  await openForm();
  await typeInto('Place', 'By the ferry');
  await act(async () => release());
  await submit();
  await screen.findByRole('button', { name: 'View' });
  expect(backend.routes).toMatchObject([{ placeName: 'By the ferry' }]);
});

it('refuses a short title and a 0.3 km run on submit', async () => {
  await openForm(/^0\.30 km/);
  expect(screen.queryByText('Route must be at least 0.5 km')).toBeNull();
  await submit('ab');
  await screen.findByText('Title must be 3 to 60 characters');
  await submit('Round the block');
  await screen.findByText('Route must be at least 0.5 km');
  expect(sentBodies()).toEqual([]);
});

it('asks before discarding typed text, but not for the suggestion', async () => {
  await openForm();
  await screen.findByDisplayValue('Hamburg');
  await tap('Close');
  expect(screen.queryByLabelText('Title')).toBeNull();

  await tap('Upload');
  await typeInto('Description (optional)', 'Lit all the way');
  await tap('Close');
  await tap('Cancel');
  screen.getByDisplayValue('Lit all the way');
  await tap('Close');
  await tap('Discard');
  await waitFor(() => expect(screen.queryByLabelText('Title')).toBeNull());
});

it("shows the server's refusal, and keeps the text for editing, through a restart too", async () => {
  backend.failNext(POST, 'invalid_text');
  await openForm();
  await submit();
  await screen.findByText('The text holds characters that cannot be stored');
  screen.getByDisplayValue('River loop');

  await restartApp();
  await tap(LOOP);
  await tap('Edit');
  await screen.findByDisplayValue('River loop');
  await submit('Harbour loop');
  await screen.findByRole('button', { name: 'View' });
  expect(backend.routes).toMatchObject([{ title: 'Harbour loop' }]);
});

it('queues offline, where the upload can be cancelled', async () => {
  await openForm();
  await setOffline(true);
  await submit();
  await screen.findByText('Will upload when online');
  await tap('Cancel upload');
  await tap("Don't upload");
  await setOffline(false);
  await screen.findByRole('button', { name: 'Upload' });
  expect(sentBodies()).toEqual([]);
});

it('lists a waiting upload in My uploads, and drops it with the account', async () => {
  backend.failNext(POST);
  backend.failNext(POST);
  await openForm();
  await submit();
  await screen.findByText('Will upload when online');
  await restartApp('settings/uploads');
  await screen.findByText('River loop');
  screen.getByText('Will upload when online');

  await restartApp('settings');
  await tap(/^Delete account/);
  await tap(/^Delete/);
  await screen.findByLabelText('E-mail address');
  expect(useUploadQueue.getState().byUserId).toEqual({});
});
