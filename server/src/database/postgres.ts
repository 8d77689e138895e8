import { Refusal } from '../http/refusal';
import { migrate } from './migrate';
import { connect } from './pool';
import type { Database } from './schema';

const CONNECT_TIMEOUT_MS = 3000;

/** Migrates the database and connects to it. With a timeout, a slower query counts as an outage. */
export async function openPostgres(url: string, queryTimeoutMs?: number): Promise<Database> {
  const config = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const withoutTimeout = connect(config);
  try {
    await migrate(withoutTimeout);
  } catch (error) {
    const cause = error instanceof Refusal ? error.cause : error;
    throw new Error('Could not open the database at DATABASE_URL', { cause });
  } finally {
    await withoutTimeout.destroy();
  }
  return connect({
    ...config,
    // The first stops the server's work; the second, our wait for a server that has gone silent.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs,
    // Fewer reconnections keep prepared statements warm.
    idleTimeoutMillis: 300_000,
  });
}
