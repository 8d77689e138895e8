import { randomInt } from 'node:crypto';
import type { Language, ProfileChange, User } from '@running-routes/core/contract';
import type { Selectable } from 'kysely';
import type { Database, UsersTable } from '../database';
import { Refusal } from '../http/refusal';
import type { Mode } from '../settings';

type UserRow = Selectable<UsersTable>;

const NEWCOMER: Record<Language, string> = { en: 'Runner', de: 'Lauffan' };

export function proSince(
  row: Pick<UserRow, 'proPurchasedAt' | 'testProPurchasedAt'>,
  mode: Mode,
): Date | null {
  return row.proPurchasedAt ?? (mode === 'local' ? row.testProPurchasedAt : null);
}

export async function readUser(db: Database, mode: Mode, userId: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!row) throw new Refusal('signed_out');
  const { id, email, displayName, uploadCount, locale, units } = row;
  const proPurchasedAt = proSince(row, mode)?.toISOString() ?? null;
  return {
    id,
    email,
    displayName,
    isPro: proPurchasedAt !== null,
    proPurchasedAt,
    uploadCount,
    locale,
    units,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The id of the address's account, which its first sign-in creates. */
export async function accountFor(
  db: Database,
  email: string,
  lang: Language = 'en',
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    // Other runners see the name, so it gives nothing of the address away.
    .values({ email, displayName: `${NEWCOMER[lang]} ${randomInt(1000, 10_000)}` })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function changeProfile(
  db: Database,
  userId: string,
  change: ProfileChange,
): Promise<void> {
  if (Object.keys(change).length === 0) return;
  await db.updateTable('users').set(change).where('id', '=', userId).execute();
}

/** Call it in the transaction that adds or takes away an active or hidden route. */
export async function countUploads(trx: Database, userId: string, change: number): Promise<void> {
  await trx
    .updateTable('users')
    .set((eb) => ({ uploadCount: eb('uploadCount', '+', change) }))
    .where('id', '=', userId)
    .execute();
}
