import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { buildTestServer, inconsistencies, scratchFolder, useTestServer } from '../testing';
import { openEmbedded } from './embedded';
import type { Database } from './schema';

const STORED = new URL('../../stored/', import.meta.url);
const releases = readdirSync(STORED).flatMap((name) => /^(.+)\.tar\.br$/.exec(name)?.[1] ?? []);

const fresh = useTestServer();

async function schemaOf(db: Database): Promise<unknown[]> {
  const { rows } = await sql`
    select concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) as part
    from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select pg_get_constraintdef(oid) from pg_constraint
    where connamespace = 'public'::regnamespace
    union all select pg_get_functiondef(oid) from pg_proc
    where pronamespace = 'public'::regnamespace
    order by part`.execute(db);
  return rows;
}

it.each(releases)('opens the database of release %s whole', async (release) => {
  const read = (ending: string) => readFileSync(new URL(release + ending, STORED));
  const dataDir = scratchFolder();
  execFileSync('tar', ['-xf', '-', '-C', dataDir], {
    input: brotliDecompressSync(read('.tar.br')),
  });

  const db = await openEmbedded(dataDir);
  onTestFinished(() => db.destroy());
  const server = await buildTestServer(db, { settings: { ADMIN_TOKEN: 'moderator' } });

  // These differ when a released migration was edited rather than followed by a new one.
  expect(await schemaOf(db)).toEqual(await schemaOf(fresh.db));
  const answers = String(read('.jsonl')).trim().split('\n');
  for (const { token, url, body } of answers.map((line) => JSON.parse(line))) {
    expect((await server.as(token).get(url)).body, url).toMatchObject(body);
  }
  await (await server.signIn('anna@example.org')).upload();
  expect(await inconsistencies(db)).toEqual([]);
});
