import { summariseRatings, withMyRating, type RatingSummary } from '@running-routes/core/contract';
import { sql } from 'kysely';
import { inTransaction, runPrepared, type Database } from '../database';
import { lockOthersRoute } from '../routes/queries';

interface Rater {
  routeId: string;
  userId: string;
}

/** Stores or removes one rating, and returns the stars that it replaced. */
async function swapStars(
  trx: Database,
  { routeId, userId }: Rater,
  stars: number | null,
): Promise<number | null> {
  const mine = sql`ratings where route_id = ${routeId} and user_id = ${userId}`;
  const [replaced] = await runPrepared<{ stars: number | null }>(
    trx,
    stars === null
      ? sql`delete from ${mine} returning stars`
      : // A subquery sees the table as it was before its statement.
        sql`
          insert into ratings (route_id, user_id, stars) values (${routeId}, ${userId}, ${stars})
          on conflict (route_id, user_id) do update set stars = excluded.stars, updated_at = now()
          returning (select stars from ${mine})`,
  );
  return replaced?.stars ?? null;
}

/** The route must be locked, and `starCounts` read under that lock. */
async function changeRating(
  trx: Database,
  rater: Rater,
  starCounts: number[],
  stars: number | null,
): Promise<RatingSummary> {
  const before = summariseRatings(starCounts, await swapStars(trx, rater, stars));
  if (before.myRating === stars) return before;
  const after = withMyRating(before, stars);
  await runPrepared(
    trx,
    trx
      .updateTable('routes')
      .set({
        starCounts: after.starCounts,
        ratingCount: after.ratingCount,
        ratingSum: Math.round(after.ratingAvg * after.ratingCount),
      })
      .where('id', '=', rater.routeId),
  );
  return after;
}

/** Gives, changes or (with null) removes a user's rating. */
export function rateRoute(
  db: Database,
  rater: Rater,
  stars: number | null,
): Promise<RatingSummary> {
  return inTransaction(db, async (trx) => {
    const { starCounts } = await lockOthersRoute(trx, rater.userId, rater.routeId);
    return changeRating(trx, rater, starCounts, stars);
  });
}

/** Removes all of a user's ratings, those of hidden routes too. */
export async function withdrawRatings(trx: Database, userId: string): Promise<void> {
  const rated = await trx
    .selectFrom('routes')
    .select(['id', 'starCounts'])
    .where('id', 'in', trx.selectFrom('ratings').select('routeId').where('userId', '=', userId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const { id, starCounts } of rated) {
    await changeRating(trx, { routeId: id, userId }, starCounts, null);
  }
}
