import type { Terrain } from '../contract';
import type { FilterState } from './filterState';

/** Metres of ascent for each km. Both limits count as rolling. */
export const ROLLING_ASCENT_PER_KM = { min: 10, max: 25 } as const;

/** What runs and shared routes have in common. */
export interface Course {
  distanceM: number;
  elevationGainM: number | null;
  isLoop: boolean;
}

export type CourseFilters = Pick<FilterState, 'minM' | 'maxM' | 'terrain' | 'loopOnly'>;

export function terrainOf({ distanceM, elevationGainM }: Omit<Course, 'isLoop'>): Terrain | null {
  if (elevationGainM === null) return null;
  const ascentPerKm = (elevationGainM * 1000) / distanceM;
  if (ascentPerKm > ROLLING_ASCENT_PER_KM.max) return 'hilly';
  return ascentPerKm >= ROLLING_ASCENT_PER_KM.min ? 'rolling' : 'flat';
}

export function matchesCourse(course: Course, filters: CourseFilters): boolean {
  return (
    course.distanceM >= (filters.minM ?? 0) &&
    course.distanceM <= (filters.maxM ?? Infinity) &&
    (!filters.loopOnly || course.isLoop) &&
    (!filters.terrain || terrainOf(course) === filters.terrain)
  );
}
