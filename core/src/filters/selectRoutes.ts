import { MAX_RESULTS, type RouteSummary, type Sort } from '../contract';
import { bboxContains, lineTouchesBbox, metresBetween, type LatLng, type RoutePoint } from '../geo';
import { findableWords } from '../text';
import { matchesCourse } from './matching';
import { ratingScore, sortedBy } from './ordering';
import type { RouteSearch, SearchArea } from './routeSearch';

export type SearchableRoute = Omit<RouteSummary, 'awayM'>;

export function startOf(route: { startLat: number; startLng: number }): LatLng {
  return { lat: route.startLat, lng: route.startLng };
}

/** The words by which `q` finds a route. */
export function routeWords(route: { title: string; placeName: string | null }): string[] {
  return findableWords(`${route.title} ${route.placeName ?? ''}`);
}

function matchesWords(route: SearchableRoute, typed: readonly string[]): boolean {
  const words = routeWords(route);
  return typed.length > 0 && typed.every((start) => words.some((word) => word.startsWith(start)));
}

function matchesFilters(route: SearchableRoute, search: RouteSearch): boolean {
  return (
    matchesCourse(route, search) &&
    route.ratingAvg >= (search.minRating ?? 0) &&
    (!search.words || matchesWords(route, search.words))
  );
}

function inArea<Route extends SearchableRoute>(
  routes: Route[],
  area: SearchArea,
  lineOf: (route: Route) => readonly RoutePoint[],
): Route[] {
  if (area.kind === 'everywhere') return routes;
  if (area.kind === 'circle') {
    return routes.filter((route) => metresBetween(area.centre, startOf(route)) <= area.radiusM);
  }
  const startsInView = (route: Route): boolean => bboxContains(area.bbox, startOf(route));
  const starting = routes.filter(startsInView);
  if (starting.length >= MAX_RESULTS) return starting;
  // Zooming in on a park should not empty the list.
  return routes.filter((route) => startsInView(route) || lineTouchesBbox(lineOf(route), area.bbox));
}

export interface RankedRoutes<Route> {
  routes: (Route & Pick<RouteSummary, 'awayM'>)[];
  more: boolean;
}

/** Puts routes that match a search in its order, and cuts the list at the limit. */
export function rankRoutes<Route extends SearchableRoute>(
  matching: readonly Route[],
  { origin, sort, order }: RouteSearch,
): RankedRoutes<Route> {
  const awayM = (route: Route): number => (origin ? metresBetween(origin, startOf(route)) : 0);
  const sortKeys: Record<Sort, (route: Route) => number> = {
    nearest: awayM,
    rating: ratingScore,
    distance: (route) => route.distanceM,
    date: (route) => Date.parse(route.createdAt),
  };
  return {
    routes: sortedBy(matching, sortKeys[sort], order)
      .slice(0, MAX_RESULTS)
      .map((route) => ({ ...route, awayM: origin && Math.round(awayM(route)) })),
    more: matching.length > MAX_RESULTS,
  };
}

/** What a search answers, by brute force. This defines the result; the server's SQL is held to it. */
export function selectRoutes<Route extends SearchableRoute>(
  routes: readonly Route[],
  search: RouteSearch,
  lineOf: (route: Route) => readonly RoutePoint[],
): RankedRoutes<Route> {
  const filtered = routes.filter((route) => matchesFilters(route, search));
  return rankRoutes(inArea(filtered, search.area, lineOf), search);
}
