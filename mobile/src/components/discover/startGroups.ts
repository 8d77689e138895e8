import { startOf, type SearchableRoute } from '@running-routes/core/filters';
import { metresBetween, type Bbox } from '@running-routes/core/geo';
import { projection, type Size } from '../map/viewport';

/** Pins any closer, in points, could not be told apart by a thumb. */
const CROWDED = 32;
/** Starts that lie further apart than this come apart when the map zooms in on them. */
const SAME_START_M = 300;

export type StartGroup<Route> = [first: Route, ...rest: Route[]];

/** Routes whose pins would overlap in this view, each group at its first route's start. */
export function groupStarts<Route extends SearchableRoute>(
  routes: readonly Route[],
  view: Bbox,
  size: Size,
): StartGroup<Route>[] {
  const project = projection(view, size);
  const groups: { x: number; y: number; routes: StartGroup<Route> }[] = [];
  for (const route of routes) {
    const { x, y } = project(startOf(route));
    const group = groups.find((other) => Math.hypot(other.x - x, other.y - y) < CROWDED);
    if (group) group.routes.push(route);
    else groups.push({ x, y, routes: [route] });
  }
  return groups.map((group) => group.routes);
}

export function sharesOneStart([first, ...rest]: StartGroup<SearchableRoute>): boolean {
  return rest.every((route) => metresBetween(startOf(first), startOf(route)) <= SAME_START_M);
}

/** Tapping a shared start goes through its routes in turn. */
export function nextInGroup<Route extends SearchableRoute>(
  group: StartGroup<Route>,
  selectedId: string | undefined,
): Route {
  return group[group.findIndex(({ id }) => id === selectedId) + 1] ?? group[0];
}
