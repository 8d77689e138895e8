import { subscribe } from 'node:diagnostics_channel';
import type { FastifyInstance } from 'fastify';
import { describe, expect, it } from 'vitest';
import { everyRow, useTestServer, type Client } from '../testing';
import { ENDPOINTS, furnish, requestTo, type Endpoint } from './testing/endpoints';

/** The status for nobody, for a user locked out of Discover, and for any other user. */
const EXPECTED: Record<Endpoint, [nobody: number, locked: number, other: number]> = {
  'GET /health': [204, 204, 204],
  'GET /openapi.json': [200, 200, 200],
  'POST /auth/code': [204, 204, 204],
  'POST /auth/verify': [422, 422, 422],
  'POST /auth/sign-out': [401, 204, 204],
  'GET /me': [401, 200, 200],
  'PATCH /me': [401, 200, 200],
  'DELETE /me': [401, 204, 204],
  'GET /me/routes': [401, 200, 200],
  'DELETE /me/blocks': [401, 204, 204],
  'POST /routes': [401, 201, 201],
  'GET /routes': [401, 403, 200],
  'GET /routes/:id': [401, 403, 200],
  'DELETE /routes/:id': [401, 403, 403],
  'PUT /routes/:id/rating': [401, 403, 200],
  'DELETE /routes/:id/rating': [401, 403, 200],
  'POST /routes/:id/download': [401, 403, 204],
  'POST /routes/:id/report': [401, 403, 204],
  'GET /geocode': [401, 200, 200],
  'GET /reverse': [401, 200, 200],
  'GET /places': [401, 200, 200],
  'POST /purchase/verify': [401, 200, 200],
  'POST /purchase/apple-notifications': [422, 422, 422],
  'GET /admin/reports': [401, 403, 403],
  'PUT /admin/routes/:id/status': [401, 403, 403],
};

const registered = new Set<string>();
subscribe('fastify.initialization', (message) =>
  (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') registered.add(`${method} ${url}`);
  }),
);
const server = useTestServer();

it('has a row for every endpoint', () => {
  expect(Object.keys(EXPECTED).sort()).toEqual([...registered].sort());
});

/** The stored rows that are this user's, without the totals that others may add to. */
async function belongings(userId: string): Promise<object[]> {
  const totals = ['star_counts', 'rating_count', 'rating_sum', 'download_count'];
  return Object.values(await everyRow(server.db))
    .flat()
    .map((row) => JSON.parse(row, (key, value) => (totals.includes(key) ? undefined : value)))
    .filter((row) => [row.id, row.user_id, row.owner_id].includes(userId));
}

describe.each(Object.keys(EXPECTED) as Endpoint[])('%s', (endpoint) => {
  it('reads and changes nothing that is not the caller’s', async () => {
    const { owner, shown, hidden } = await furnish(server);
    const owned = await belongings(owner.id);
    const [nobody, locked, other] = EXPECTED[endpoint];
    const callers: [Client, number][] = [
      [server.nobody, nobody],
      [server.as('not-a-session'), nobody],
      [await server.signIn(), locked],
      [await server.signInPro(), other],
    ];

    for (const [caller, expected] of callers) {
      const before = await everyRow(server.db);
      const { status, body } = await caller.send(...requestTo(endpoint, shown));
      expect(status).toBe(expected);
      if (status === 401 || status === 403) expect(await everyRow(server.db)).toEqual(before);

      const secrets = [owner.email, ENDPOINTS['POST /routes'].body.workoutHash, hidden];
      if (expected === 403 || nobody === expected) secrets.push(shown);
      for (const secret of secrets) expect(JSON.stringify(body ?? '')).not.toContain(secret);

      if (!endpoint.includes(':id')) continue;
      const onHidden = await caller.send(...requestTo(endpoint, hidden));
      expect([401, 403, 404]).toContain(onHidden.status);
    }
    expect(await belongings(owner.id)).toEqual(owned);
  });
});

it('answers a locked user with the lock, not with what is wrong in the request', async () => {
  const locked = await server.signIn();
  expect((await locked.get('/routes?lat=north')).status).toBe(403);
  expect((await locked.put('/routes/7/rating', { stars: 9 })).status).toBe(403);
});

it('does not take the moderator’s token for a session', async () => {
  expect((await server.admin.get('/me')).status).toBe(401);
});
