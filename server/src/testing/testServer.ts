import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import type { CodeMail } from '../accounts/mail';
import { startSession } from '../accounts/sessions';
import { accountFor } from '../accounts/users';
import { buildApp } from '../app';
import type { Database } from '../database';
import type { Dependencies } from '../dependencies';
import { searchRoutes } from '../discover/searchRoutes';
import type { App } from '../http/types';
import type { Gazetteer } from '../places/gazetteer';
import { readSettings, type Settings } from '../settings';
import { Client, injectInto, type Runner } from './client';
import { createStorage, openStorage } from './storage';

const ADMIN_TOKEN = 'the-moderator-of-these-tests';

/** The real one takes a second or two to load. Tests of places pass it in. */
const EVERYWHERE_IS_HAMBURG = {
  label: () => ({ placeName: 'Hamburg', countryCode: 'DE' }),
  search: () => [],
  inView: () => [],
} as unknown as Gazetteer;

export type Overrides = Partial<Omit<Dependencies, 'settings'>> & { settings?: Partial<Settings> };

export interface TestServer extends Dependencies {
  app: App;
  nobody: Client;
  admin: Client;
  /** The codes that were sent, oldest first. */
  mails: CodeMail[];
  as: (token: string) => Client;
  /** A user for whom Discover is locked. */
  signIn: (email?: string) => Promise<Runner>;
  /** A user for whom Discover is open, and who has no routes. */
  signInPro: (email?: string) => Promise<Runner>;
}

/** An app on a database that the caller owns. Local mode, unless the settings say otherwise. */
export async function buildTestServer(
  db: Database,
  overrides: Overrides = {},
): Promise<TestServer> {
  const mails: CodeMail[] = [];
  const settings = {
    ...readSettings('local', { ADMIN_TOKEN, LOG_LEVEL: 'error' }),
    ...overrides.settings,
  };
  const dependencies: Dependencies = {
    db,
    gazetteer: EVERYWHERE_IS_HAMBURG,
    sendCode: async (mail) => void mails.push(mail),
    searchRoutes,
    ...overrides,
    settings,
  };
  const app = await buildApp(dependencies);
  const as = (token?: string) => new Client(injectInto(app), token);

  async function signIn(email = `${randomUUID()}@example.org`): Promise<Runner> {
    const id = await accountFor(db, email);
    const token = await startSession(db, settings.mode, id);
    return Object.assign(as(token), { id, email, token });
  }
  async function signInPro(email?: string): Promise<Runner> {
    const runner = await signIn(email);
    const pro = { proPurchasedAt: new Date() };
    await db.updateTable('users').set(pro).where('id', '=', runner.id).execute();
    return runner;
  }
  const admin = as(ADMIN_TOKEN);
  return { ...dependencies, app, nobody: as(), admin, mails, as, signIn, signInPro };
}

/** The names of the tables that hold data. */
async function dataTables(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables.map(({ name }) => name).filter((name) => name !== 'installation');
}

/** All that is stored, table by table, in a form that can be compared. */
export async function everyRow(db: Database): Promise<Record<string, string[]>> {
  const tables = (await dataTables(db)).map(async (name) => {
    const query = sql<{ row: string }>`select to_json(t)::text as row from ${sql.table(name)} t`;
    return [name, (await query.execute(db)).rows.map(({ row }) => row).sort()];
  });
  return Object.fromEntries(await Promise.all(tables));
}

async function emptyDatabase(db: Database): Promise<void> {
  const deletions = (await dataTables(db)).map((table) => `delete from ${table};`);
  await sql.raw(`${deletions.join('')} update installation set samples = 'absent'`).execute(db);
}

/**
 * Call it at the top of a test file or suite. In each test, the returned object then holds a new
 * app on an empty database. With `keepData`, the tests share one app and what is stored.
 */
export function useTestServer(
  overrides: Overrides | (() => Overrides | Promise<Overrides>) = {},
  { keepData = false } = {},
): TestServer {
  const server = {} as TestServer;
  let db: Database;
  beforeAll(async () => {
    db = await openStorage(await createStorage());
  });
  afterAll(() => db.destroy());
  (keepData ? beforeAll : beforeEach)(async () => {
    await emptyDatabase(db);
    const chosen = typeof overrides === 'function' ? await overrides() : overrides;
    Object.assign(server, await buildTestServer(db, chosen));
  });
  (keepData ? afterAll : afterEach)(() => server.app.close());
  return server;
}
