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

/** Gives, changes or (with null) removes a user's rating. */
export function rateRoute(
  db: Database,
  rater: Rater,
  stars: number | null,
): Promise<RatingSummary> {
  return inTransaction(db, async (trx) => {
    const { starCounts } = await lockOthersRoute(trx, rater.userId, rater.routeId);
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
  });
}

/** Removes all of a user's ratings, those of hidden routes too. */
export async function withdrawRatings(trx: Database, userId: string): Promise<void> {
  // Routes before ratings, as `rateRoute` locks them, and in one order for all who leave at once.
  await sql`
    select from routes where id in (select route_id from ratings where user_id = ${userId})
    order by id for no key update`.execute(trx);
  await sql`
    with withdrawn as (delete from ratings where user_id = ${userId} returning route_id, stars)
    update routes set
      star_counts[stars] = star_counts[stars] - 1,
      rating_count = rating_count - 1,
      rating_sum = rating_sum - stars
    from withdrawn where id = route_id`.execute(trx);
}
