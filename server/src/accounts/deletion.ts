import { inTransaction, type Database } from '../database';
import { withdrawRatings } from '../ratings/ratings';

/**
 * Foreign keys do most of it: sessions, routes with their geometry, downloads and blocks go with
 * the user, while reports and purchases stay without their link.
 */
export function deleteAccount(db: Database, userId: string): Promise<void> {
  return inTransaction(db, async (trx) => {
    // Locked first, the user can add no rating between the next step and the last.
    const user = await trx
      .selectFrom('users')
      .select('email')
      .where('id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!user) return;
    await withdrawRatings(trx, userId);
    await trx.deleteFrom('signInCodes').where('email', '=', user.email).execute();
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
}
