import { randomBytes } from 'node:crypto';
import { canDiscover } from '@running-routes/core/contract';
import { sql } from 'kysely';
import { fromNow, NOW, runPrepared, type Database } from '../database';
import { Refusal } from '../http/refusal';
import type { Mode } from '../settings';
import { sha256 } from './secrets';
import { proSince } from './users';

const LIFETIME = '180 days';
/** A session in use is extended, but at most once a day, to keep writes out of reading. */
const EXTEND_BELOW = '179 days';

/** What a request needs to know of the user who made it. */
export interface Caller {
  id: string;
  canDiscover: boolean;
  /** Search leaves their routes out. */
  blockedAuthorIds: string[];
}

/** Returns the token, of which only a hash is stored. */
export async function startSession(db: Database, mode: Mode, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      tokenHash: sha256(token),
      userId,
      isLocal: mode === 'local',
      expiresAt: fromNow(LIFETIME),
    })
    .execute();
  return token;
}

export async function endSession(db: Database, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', sha256(token)).execute();
}

/** Runs before every request, so it is one prepared query. */
export async function findCaller(db: Database, mode: Mode, token: string): Promise<Caller> {
  const tokenHash = sha256(token);
  const [session] = await runPrepared(
    db,
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select((eb) => [
        'id',
        'uploadCount',
        'proPurchasedAt',
        'testProPurchasedAt',
        'isLocal',
        eb('expiresAt', '<', fromNow(EXTEND_BELOW)).as('needsExtending'),
        sql<string[]>`array(select author_id from blocks where user_id = users.id)`.as('blocked'),
      ])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', NOW),
  );
  if (!session || (session.isLocal && mode !== 'local')) throw new Refusal('signed_out');
  if (session.needsExtending) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: fromNow(LIFETIME) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  const { id, uploadCount, blocked } = session;
  const isPro = proSince(session, mode) !== null;
  return { id, canDiscover: canDiscover({ isPro, uploadCount }), blockedAuthorIds: blocked };
}
