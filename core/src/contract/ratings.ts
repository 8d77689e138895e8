import { z } from 'zod';

export const starsSchema = z.int().min(1).max(5);
export const ratingRequestSchema = z.object({ stars: starsSchema });

export const ratingSummarySchema = z.object({
  ratingAvg: z.number(),
  ratingCount: z.int(),
  myRating: starsSchema.nullable(),
  /** How many gave one star, two stars, and so on. */
  starCounts: z.array(z.int()).length(5),
});
export type RatingSummary = z.infer<typeof ratingSummarySchema>;

export function summariseRatings(starCounts: number[], myRating: number | null): RatingSummary {
  const ratingCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  return { ratingAvg: ratingCount && stars / ratingCount, ratingCount, myRating, starCounts };
}

/** The summary after the caller has given, changed or (with null) removed their rating. */
export function withMyRating(summary: RatingSummary, myRating: number | null): RatingSummary {
  const starCounts = summary.starCounts.map(
    (count, index) =>
      count - Number(summary.myRating === index + 1) + Number(myRating === index + 1),
  );
  return summariseRatings(starCounts, myRating);
}
