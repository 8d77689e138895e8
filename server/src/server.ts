import type { AddressInfo } from 'node:net';
import { codeSender } from './accounts/mail';
import { buildApp } from './app';
import { openEmbedded, openPostgres, type Database } from './database';
import { searchRoutes } from './discover/searchRoutes';
import { forgetExpired, maintainEmbedded } from './housekeeping';
import { describeError } from './http/logging';
import type { App } from './http/types';
import { loadGazetteer } from './places/gazetteer';
import { settleSamples } from './samples/samples';
import type { Settings } from './settings';

const QUERY_TIMEOUT_MS = 5000;
const HOUSEKEEPING_EVERY_MS = 15 * 60_000;
const STOP_WITHIN_MS = 15_000;

function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  if (!DATABASE_URL) return openEmbedded(DATA_DIR);
  return openPostgres(DATABASE_URL, QUERY_TIMEOUT_MS);
}

function keepHouse(app: App, db: Database, settings: Settings): void {
  const timer = setInterval(async () => {
    try {
      await forgetExpired(db);
      if (!settings.DATABASE_URL) await maintainEmbedded(db);
    } catch (error) {
      app.log.warn({ error: describeError(error) }, 'housekeeping failed');
    }
  }, HOUSEKEEPING_EVERY_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}

/** Takes no new connections, answers the requests under way, then closes the database. */
function stopOnSignal(app: App, db: Database): void {
  let isStopping = false;
  async function stop(): Promise<void> {
    // Ctrl-C reaches us from the terminal and again through npm.
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), STOP_WITHIN_MS).unref();
    // A kept-alive connection that was busy when we closed would otherwise stay for a minute.
    setInterval(() => app.server.closeIdleConnections(), 100).unref();
    await app.close();
    await db.destroy();
    process.exit(0);
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

function urlOf({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Serves until the process is told to stop. Resolves with the URL once it is listening. */
export async function startServer(settings: Settings): Promise<string> {
  const db = await openDatabase(settings);
  try {
    const gazetteer = await loadGazetteer();
    const dependencies = { settings, db, gazetteer, searchRoutes, sendCode: codeSender(settings) };
    await settleSamples(dependencies);
    const app = await buildApp(dependencies);
    keepHouse(app, db, settings);
    await app.listen({ host: settings.HOST, port: settings.PORT });
    stopOnSignal(app, db);
    return urlOf(app.server.address() as AddressInfo);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
