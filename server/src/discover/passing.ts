import { MAX_RESULTS } from '@running-routes/core/contract';
import type { SearchableRoute } from '@running-routes/core/filters';
import {
  bboxContains,
  bboxFromEdges,
  bboxWidth,
  decodePreview,
  lineTouchesBbox,
  splitAtAntimeridian,
  type Bbox,
} from '@running-routes/core/geo';
import { sql } from 'kysely';
import { runPrepared, type Database } from '../database';
import { POINT_COUNT, sliceGeometry, unpackPoints } from '../routes/geometry';
import { mayTouch, type Sql } from './conditions';
import { boxArrayLiteral } from './literals';
import { sortAll, type Candidates } from './queries';
import { COVER_PIECES } from './searchColumns';

/** In degrees. A preview's points are points of the line, rounded by less than this. */
const ROUNDING = 1e-5;
/** Most near misses are ruled out in SQL, so the first batch usually has enough hits. */
const FIRST_BATCH = 3 * MAX_RESULTS;
/** Reading a line is the costly step, so few are checked beyond the last that is listed. */
const CHECKED_AT_ONCE = 60;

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

/** Those pieces of the routes' lines whose box in `cover` meets the view. */
function piecesNear(
  db: Database,
  ids: readonly string[],
  view: Bbox,
): Promise<{ id: string; points: Buffer }[]> {
  const steps = sql`ceil(${POINT_COUNT}::float8 / ${sql.lit(COVER_PIECES)})::integer`;
  const piece = sliceGeometry(sql`(number::integer - 1) * ${steps}`, sql`${steps} + 1`);
  const parts = boxArrayLiteral(splitAtAntimeridian(grownBy(view, ROUNDING)));
  return runPrepared(
    db,
    sql<{ id: string; points: Buffer }>`
      select id, ${piece} as points
      from routes join geometries on geometry_key = id,
        unnest(cover) with ordinality as pieces (bounds, number)
      where id = any(${ids}::uuid[]) and bounds && any(${parts}::box[])`,
  );
}

async function keepTouching(
  db: Database,
  routes: readonly SearchableRoute[],
  view: Bbox,
): Promise<SearchableRoute[]> {
  const touching = new Set(plainlyInside(routes, view).map(({ id }) => id));
  const doubtful = routes.map(({ id }) => id).filter((id) => !touching.has(id));
  if (doubtful.length > 0) {
    for (const { id, points } of await piecesNear(db, doubtful, view)) {
      if (lineTouchesBbox(unpackPoints(points), view)) touching.add(id);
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
    const touching: SearchableRoute[] = [];
    for (let at = 0; at < near.length && touching.length <= MAX_RESULTS; at += CHECKED_AT_ONCE) {
      const next = near.slice(at, at + CHECKED_AT_ONCE);
      touching.push(...(await keepTouching(candidates.db, next, view)));
    }
    if (touching.length > MAX_RESULTS || near.length < count) return touching;
  }
}
