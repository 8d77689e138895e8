import { DEFAULT_ORDERS, type Order, type Sort } from '../contract';

/** Every route starts as if two runners had given it three stars. */
export const RATING_PRIOR = { stars: 6, count: 2 } as const;

/** Keeps one five-star vote from beating two hundred at 4.9. Unrated routes score 0. */
export function ratingScore(route: { ratingAvg: number; ratingCount: number }): number {
  if (route.ratingCount === 0) return 0;
  const stars = Math.round(route.ratingAvg * route.ratingCount);
  return (stars + RATING_PRIOR.stars) / (route.ratingCount + RATING_PRIOR.count);
}

export function orderOf(sort: Sort, order?: Order): Order {
  const byDefault = DEFAULT_ORDERS[sort];
  if (byDefault) return order ?? byDefault;
  return sort === 'rating' ? 'desc' : 'asc';
}

/** Sorted by a key that is worked out once for each item. Ties always break by ascending id. */
export function sortedBy<Item extends { id: string }>(
  items: readonly Item[],
  keyOf: (item: Item) => number,
  order: Order,
): Item[] {
  const sign = order === 'asc' ? 1 : -1;
  return items
    .map((item) => ({ item, key: sign * keyOf(item) }))
    .sort((a, b) => a.key - b.key || (a.item.id < b.item.id ? -1 : 1))
    .map(({ item }) => item);
}
