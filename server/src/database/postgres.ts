import type { PoolConfig } from 'pg';
import { Refusal } from '../http/refusal';
import { migrate } from './migrate';
import { connect } from './pool';
import type { Database } from './schema';

const CONNECT_TIMEOUT_MS = 3000;

/** Either side may go silent: we stop waiting, and PostgreSQL stops working and frees our locks. */
function timeouts(ms: number): PoolConfig {
  return {
    query_timeout: ms,
    // `pg` has options for these, but sends them at connecting, where PgBouncer refuses them.
    onConnect: (client) =>
      client.query(
        `set statement_timeout = ${ms}; set idle_in_transaction_session_timeout = ${ms}`,
      ),
  };
}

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
    ...(queryTimeoutMs && timeouts(queryTimeoutMs)),
    // Fewer reconnections keep prepared statements warm.
    idleTimeoutMillis: 300_000,
  });
}
