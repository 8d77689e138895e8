import { backend, launchSignedIn, tap } from '../../testing';

import { screen } from '@testing-library/react-native';

const addOwnRoute = (title: string) => backend.addRoute({ author: 'Runner', title });

it('locks Discover again when the last upload is deleted, and says so first', async () => {
  addOwnRoute('River loop');
  await launchSignedIn('settings/uploads');
  await tap('Delete River loop');
  screen.getByText(/Discover will lock again/);
  await tap('Delete');
  await screen.findByText('No uploads yet');
  expect(backend.routes).toEqual([]);

  await tap('Upload a run');
  await tap('Discover', 'tab');
  await screen.findByText('Upload one route or get Pro to unlock');
});

it('marks a hidden route, and warns that its run cannot be shared again', async () => {
  backend.makePro();
  backend.setRouteStatus(addOwnRoute('Ridge').id, 'hidden');
  await launchSignedIn('settings/uploads');
  await screen.findByText(/Hidden from Discover/);
  await tap('Delete Ridge');
  screen.getByText(/cannot be uploaded again\.$/);
});

it('keeps the route and says why when deleting fails', async () => {
  addOwnRoute('River loop');
  backend.failNext('DELETE /routes/:id', 'unavailable');
  await launchSignedIn('settings/uploads');
  await tap('Delete River loop');
  await tap('Delete');
  await screen.findByText('The server is unavailable, try again shortly');
  screen.getByText('River loop');
});

it('does not show a failure as an empty list', async () => {
  addOwnRoute('River loop');
  backend.isOffline = true;
  await launchSignedIn('settings/uploads');
  await screen.findByText("Can't reach server, try again");
  expect(screen.queryByText('No uploads yet')).toBeNull();
  backend.isOffline = false;
  await tap('Retry');
  await screen.findByText('River loop');
});
