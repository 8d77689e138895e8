// Adds this release's database to server/stored, where database/stored.embedded.test.ts opens it.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { startSession } from '../src/accounts/sessions';
import { accountFor } from '../src/accounts/users';
import { buildApp } from '../src/app';
import { openEmbedded, type Database } from '../src/database';
import { searchRoutes } from '../src/discover/searchRoutes';
import { loadGazetteer } from '../src/places/gazetteer';
import { claimPurchase } from '../src/purchases/ledger';
import { readSettings } from '../src/settings';
import { Client, injectInto, type Transport } from '../src/testing/client';
import { anUpload, HAMBURG } from '../src/testing/uploads';

const ADMIN_TOKEN = 'moderator';
const WORKOUT_HASH = 'a'.repeat(64);

/** Stores one of everything through the API, and returns the requests that show it all. */
async function fill(db: Database, transport: Transport): Promise<[Client, string][]> {
  async function signIn(displayName: string): Promise<{ id: string; client: Client }> {
    const id = await accountFor(db, `${displayName.toLowerCase()}@example.org`);
    const client = new Client(transport, await startSession(db, 'local', id));
    await client.patch('/me', { displayName, locale: 'de', units: 'mi' });
    return { id, client };
  }
  const admin = new Client(transport, ADMIN_TOKEN);
  const { client: anna } = await signIn('Anna');
  const { client: ben, id: buyerId } = await signIn('Ben');
  const { client: cem } = await signIn('Cem');
  const purchase = { providerRef: '1', statusAt: new Date(), isSandbox: false };
  await claimPurchase(db, { ...purchase, store: 'apple', status: 'paid' }, buyerId);
  await cem.post('/purchase/verify', { store: 'local', receipt: 'paid' });

  const points = anUpload({ lengthM: 900 })
    .points.filter((_, index) => index % 3 === 0)
    .map(({ lat, lng, altM }, index) =>
      index === 5 ? { lat, lng, gap: true } : { lat, lng, altM },
    );
  const details = { title: 'Größte Runde 🏃', description: 'Two\nlines', placeName: 'Altona' };
  const { id } = await anna.upload({ ...details, points, workoutHash: WORKOUT_HASH });
  const hidden = await anna.upload({ title: 'Hidden', lengthM: 900, isLoop: false });
  await admin.put(`/admin/routes/${hidden.id}/status`, { status: 'hidden' });
  await ben.put(`/routes/${id}/rating`, { stars: 4 });
  await ben.post(`/routes/${id}/download`);
  await cem.put(`/routes/${id}/rating`, { stars: 1 });
  await cem.post(`/routes/${id}/report`, { reason: 'wrong', blockAuthor: true });
  await db
    .updateTable('sessions')
    .set({ expiresAt: new Date('2999-01-01') })
    .execute();

  const nearby = `/routes?lat=${HAMBURG.lat}&lng=${HAMBURG.lng}`;
  return [
    ...[anna, ben, cem].map((client): [Client, string] => [client, '/me']),
    [anna, '/me/routes'],
    [anna, `/me/routes?workoutHash=${WORKOUT_HASH}`],
    [ben, `/routes/${id}`],
    [ben, nearby],
    [ben, '/routes?q=groesste'],
    [cem, nearby],
    [admin, '/admin/reports'],
  ];
}

const dataDir = mkdtempSync(join(tmpdir(), 'running-routes-stored-'));
const db = await openEmbedded(dataDir);
const app = await buildApp({
  db,
  settings: readSettings('local', { ADMIN_TOKEN }),
  gazetteer: await loadGazetteer(),
  sendCode: async () => undefined,
  searchRoutes,
});
const answers = [];
for (const [client, url] of await fill(db, injectInto(app))) {
  const { status, body } = await client.get(url);
  if (status !== 200) throw new Error(`GET ${url} gave ${status}`);
  answers.push({ token: client.token, url, body });
}
await db.destroy();

const { version } = JSON.parse(
  readFileSync(new URL('../../package.json', import.meta.url), 'utf8'),
);
const archive = execFileSync('tar', ['-cf', '-', '-C', dataDir, 'postgres'], {
  maxBuffer: 2 ** 28,
});
const stored = (ending: string): URL => new URL(`../stored/${version}${ending}`, import.meta.url);
// The widest window sees that the three databases of a cluster are nearly the same.
const params = { [constants.BROTLI_PARAM_QUALITY]: 10, [constants.BROTLI_PARAM_LGWIN]: 24 };
writeFileSync(stored('.tar.br'), brotliCompressSync(archive, { params }));
writeFileSync(stored('.jsonl'), answers.map((answer) => `${JSON.stringify(answer)}\n`).join(''));
rmSync(dataDir, { recursive: true });
