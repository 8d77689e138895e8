import { randomInt, scrypt } from 'node:crypto';
import type { Language } from '@running-routes/core/contract';
import { fromNow, inTransaction, NOW, type Database } from '../database';
import type { Dependencies } from '../dependencies';
import type { Mode } from '../settings';
import { CODE_MINUTES } from './mail';
import { refund, reset, spend } from './quotas';

const TRIES = 5;
const ADDRESS_QUOTAS = ['codesForAddress', 'dailyCodesForAddress'] as const;

/**
 * Slow, because a fast hash of six digits is undone at once. The mode is in the salt, so a code
 * that local mode printed is worth nothing in production.
 */
function hashCode(mode: Mode, email: string, code: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(code, `${mode} ${email}`, 32, { N: 4096 }, (error, hash) =>
      error ? reject(error) : resolve(hash),
    );
  });
}

/** Sends a new code, which replaces the address's earlier one. */
export async function issueCode(
  { db, settings, sendCode }: Dependencies,
  email: string,
  lang: Language,
): Promise<void> {
  for (const quota of ADDRESS_QUOTAS) await spend(db, quota, email);
  // From 1, because 000000 is local mode's fixed code.
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  const codeHash = await hashCode(settings.mode, email, code);
  try {
    await sendCode({ email, code, lang });
  } catch (error) {
    // Trying again during a mail outage must not lock the user out. No code was stored to guess.
    for (const quota of ADDRESS_QUOTAS) await refund(db, quota, email);
    throw error;
  }
  const fresh = { codeHash, tries: 0, expiresAt: fromNow(`${CODE_MINUTES} minutes`) };
  await db
    .insertInto('signInCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

/** Uses up one try, and the code itself when it is right. */
export async function redeemCode(
  db: Database,
  mode: Mode,
  email: string,
  code: string,
): Promise<boolean> {
  const codeHash = await hashCode(mode, email, code);
  return inTransaction(db, async (trx) => {
    const stored = await trx
      .updateTable('signInCodes')
      .set((eb) => ({ tries: eb('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', TRIES)
      .where('expiresAt', '>', NOW)
      .returning('codeHash')
      .executeTakeFirst();
    if (!stored?.codeHash.equals(codeHash)) return false;
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    return true;
  });
}

/** The limits on an address count only the codes since its last sign-in. */
export async function forgetCodesSent(db: Database, email: string): Promise<void> {
  for (const quota of ADDRESS_QUOTAS) await reset(db, quota, email);
}
