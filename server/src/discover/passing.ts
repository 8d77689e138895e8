import { MAX_RESULTS } from '@running-routes/core/contract';
import type { SearchableRoute } from '@running-routes/core/filters';
import {
  bboxContains,
  bboxFromEdges,
  bboxWidth,
  decodePreview,
  lineTouchesBbox,
  type Bbox,
} from '@running-routes/core/geo';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import { unpackGeometry } from '../routes/geometry';
import { mayTouch, type Sql } from './conditions';
import { sortAll, type Candidates } from './queries';

/** In degrees. A preview's points are points of the line, rounded by less than this. */
const ROUNDING = 1e-5;
/** Most near misses are ruled out in SQL, so the first batch usually has enough hits. */
const FIRST_BATCH = 2 * MAX_RESULTS;

function grownBy(view: Bbox, degrees: number): Bbox {
  const [west, south, , north] = view;
  const east = west + bboxWidth(view);
  return bboxFromEdges(west - degrees, south - degrees, east + degrees, north + degrees);
}

/** The routes whose preview alone proves that they enter the view. */
function plainlyInside(routes: readonly SearchableRoute[], view: Bbox): SearchableRoute[] {
  if (Math.min(bboxWidth(view), view[3] - view[1]) <= 3 * ROUNDING) return [];
  const inner = grownBy(view, -ROUNDING);
  return routes.filter(({ preview }) =>
    decodePreview(preview).some((point) => bboxContains(inner, point)),
  );
}

/** Of routes near the view, in order, at least the first `MAX_RESULTS + 1` that touch it. */
async function keepTouching(
  db: Database,
  routes: readonly SearchableRoute[],
  view: Bbox,
): Promise<SearchableRoute[]> {
  const touching = new Set(plainlyInside(routes, view).map(({ id }) => id));
  const doubtful = routes.map(({ id }) => id).filter((id) => !touching.has(id));
  if (doubtful.length > 0) {
    const lines = await runPrepared(
      db,
      db
        .selectFrom('geometries')
        .select(['geometryKey', 'points'])
        .where('geometryKey', '=', sql<string>`any(${doubtful}::uuid[])`),
    );
    for (const { geometryKey, points } of lines) {
      if (lineTouchesBbox(unpackGeometry(points), view)) touching.add(geometryKey);
    }
  }
  return routes.filter(({ id }) => touching.has(id));
}

/** The first routes whose line touches the view: all of them, or more than `MAX_RESULTS`. */
export async function findPassing(
  candidates: Candidates,
  view: Bbox,
  key: Sql,
): Promise<SearchableRoute[]> {
  const area = mayTouch(grownBy(view, ROUNDING));
  for (let count = FIRST_BATCH; ; count *= 4) {
    const near = await sortAll(candidates, area, key, count);
    const touching = await keepTouching(candidates.db, near, view);
    if (touching.length > MAX_RESULTS || near.length < count) return touching;
  }
}
