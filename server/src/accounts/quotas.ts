import { sql } from 'kysely';
import { fromNow, runPrepared, type Database } from '../database';
import { Refusal } from '../http/refusal';
import { sha256 } from './secrets';

/** Counted in the database, so that they hold across processes and restarts. */
export const QUOTAS = {
  codesForAddress: { limit: 5, per: '15 minutes' },
  // With five tries for each code, this caps the guesses at one account.
  dailyCodesForAddress: { limit: 30, per: '1 day' },
  codesFromNetwork: { limit: 200, per: '15 minutes' },
  triesFromNetwork: { limit: 400, per: '15 minutes' },
  uploadsByUser: { limit: 300, per: '1 day' },
  // Each costs a call to Google, which limits those for the whole app.
  playReceiptsByUser: { limit: 120, per: '1 hour' },
} as const;

export type Quota = keyof typeof QUOTAS;

function keyHash(quota: Quota, subject: string): Buffer {
  return sha256(`${quota} ${subject}`);
}

/** Counts one use, and refuses with 429 when that is one too many. */
export async function spend(db: Database, quota: Quota, subject: string): Promise<void> {
  const { limit, per } = QUOTAS[quota];
  const [count] = await runPrepared(
    db,
    sql<{ used: number; secondsLeft: number }>`
      insert into quotas values (${keyHash(quota, subject)}, 1, ${fromNow(per)})
      on conflict (key_hash) do update set
        used = case when quotas.expires_at > now() then quotas.used + 1 else 1 end,
        expires_at = case when quotas.expires_at > now()
          then quotas.expires_at else excluded.expires_at end
      returning used, ceil(extract(epoch from expires_at - now()))::integer as seconds_left`,
  );
  if (count && count.used > limit) {
    throw new Refusal('too_many_requests', { retryAfterSec: count.secondsLeft });
  }
}

/** Takes back one use that came to nothing through no fault of the caller's. */
export async function refund(db: Database, quota: Quota, subject: string): Promise<void> {
  await db
    .updateTable('quotas')
    .set((eb) => ({ used: eb('used', '-', 1) }))
    .where('keyHash', '=', keyHash(quota, subject))
    .execute();
}

export async function reset(db: Database, quota: Quota, subject: string): Promise<void> {
  await db.deleteFrom('quotas').where('keyHash', '=', keyHash(quota, subject)).execute();
}
