import { anUpload, HAMBURG, type Method, type TestServer } from '../../testing';

const OWNER = 'owner@example.org';
const upload = anUpload({ lengthM: 600, description: 'Flat', placeName: 'Altona' });
const position = { lat: String(HAMBURG.lat), lng: String(HAMBURG.lng) };
const bbox = '9.9,53.5,10,53.6';
const filters = { minKm: '0', maxKm: '50', loop: 'true', sort: 'distance', order: 'asc' };

export interface Input {
  query?: Record<string, string>;
  body?: unknown;
}

/** A well-formed request to each endpoint, aimed at the owner wherever it can be. */
export const ENDPOINTS = {
  'GET /health': {},
  'GET /openapi.json': {},
  'POST /auth/code': { body: { email: OWNER, lang: 'de' } },
  'POST /auth/verify': { body: { email: OWNER, code: 'guess' } },
  'POST /auth/sign-out': {},
  'GET /me': {},
  'PATCH /me': { body: { displayName: 'Changed', locale: 'de', units: 'mi', email: OWNER } },
  'DELETE /me': {},
  'GET /me/routes': { query: { workoutHash: upload.workoutHash } },
  'DELETE /me/blocks': {},
  'POST /routes': { body: upload },
  'GET /routes': { query: { ...position, ...filters, radiusKm: '10', bbox, q: 'river' } },
  'GET /routes/:id': {},
  'DELETE /routes/:id': {},
  'PUT /routes/:id/rating': { body: { stars: 1 } },
  'DELETE /routes/:id/rating': {},
  'POST /routes/:id/download': {},
  'POST /routes/:id/report': { body: { reason: 'other', blockAuthor: false } },
  'GET /geocode': { query: { ...position, q: 'Hamburg', lang: 'de' } },
  'GET /reverse': { query: { ...position, lang: 'de' } },
  'GET /places': { query: { bbox, lang: 'de' } },
  'POST /purchase/verify': { body: { store: 'local', receipt: 'paid' } },
  'POST /purchase/apple-notifications': { body: { signedPayload: 'not.signed.atAll' } },
  'GET /admin/reports': {},
  'PUT /admin/routes/:id/status': { body: { status: 'active' } },
} satisfies Record<string, Input>;

export type Endpoint = keyof typeof ENDPOINTS;

/** The arguments for `Client.send`. */
export function requestTo(
  endpoint: Endpoint,
  id: string,
  { query, body }: Input = ENDPOINTS[endpoint],
): [Method, string, unknown] {
  const [method, path] = endpoint.split(' ') as [Method, string];
  return [method, `${path.replace(':id', () => id)}?${new URLSearchParams(query)}`, body];
}

/** A user with one of everything, and the ids of their visible and their hidden route. */
export async function furnish(server: TestServer) {
  const [owner, neighbour] = [await server.signIn(OWNER), await server.signIn()];
  const { id: shown } = await owner.upload(upload);
  const { id: hidden } = await owner.upload({ lengthM: 700 });
  await server.admin.put(`/admin/routes/${hidden}/status`, { status: 'hidden' });
  const theirs = `/routes/${(await neighbour.upload({ lengthM: 800 })).id}`;
  await owner.put(`${theirs}/rating`, { stars: 4 });
  await owner.post(`${theirs}/download`);
  await owner.post(`${theirs}/report`, { reason: 'wrong', blockAuthor: true });
  await owner.post('/purchase/verify', { store: 'local', receipt: 'paid' });
  return { owner, shown, hidden };
}
