import { backend, launchSignedIn, tap } from '../../testing';

import { screen, waitFor } from '@testing-library/react-native';

const RATE = 'PUT /routes/:id/rating';

async function openRoute(seed: Parameters<typeof backend.addRoute>[0] = {}) {
  backend.makePro();
  const { id } = backend.addRoute({ title: 'River loop', ...seed });
  await launchSignedIn(`discover/${id}`);
  await screen.findByText('River loop');
}

test('stars show at once, and can be changed and removed', async () => {
  await openRoute();
  const release = backend.holdNextAnswer(RATE);
  await tap('4 stars', 'radio');
  await screen.findByText('4.0 · 1 rating');
  await tap('2 stars', 'radio');
  await screen.findByText('2.0 · 1 rating');
  release();
  await waitFor(() => expect(backend.routes[0]).toMatchObject({ ratingAvg: 2, ratingCount: 1 }));

  await tap('Remove my rating');
  await screen.findByText('Not rated yet');
  await waitFor(() => expect(backend.routes[0].ratingCount).toBe(0));
});

test('a rating that fails is rolled back with a message', async () => {
  await openRoute({ ratings: [5] });
  backend.failNext(RATE);
  await tap('1 star', 'radio');
  await screen.findByText(/^Your rating was not saved/);
  expect(await screen.findByText('5.0 · 1 rating')).toBeOnTheScreen();
});

test("one's own route can be neither rated nor reported", async () => {
  await openRoute({ author: 'Runner' });
  expect(screen.queryByRole('radio')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Report route' })).toBeNull();
});

test('a report carries its reason', async () => {
  await openRoute();
  await tap('Report route');
  await tap('Send report');
  await screen.findByText('Thanks, we will look at this route');
  const [{ body }] = backend.requestsTo('POST /routes/:id/report');
  expect(body).toEqual({ reason: 'wrong', blockAuthor: false });
});
