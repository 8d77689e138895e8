import type { RouteSummary } from '@running-routes/core/contract';
import { bboxAround, bboxWidth, type Bbox, type LatLng } from '@running-routes/core/geo';
import {
  areaBbox,
  NEARBY_RADIUS_M,
  nearbyArea,
  viewArea,
  type Area,
} from '../../stores/discoverArea';
import { isSameView, scaled } from '../map/viewport';

/** Where the user is looking in Discover, and how they came to. */
export interface Exploration {
  area: Area;
  /** What the search bar says while it is closed. */
  placeName?: string;
  /** Where the app last sent the map. */
  frame: Bbox;
  view: Bbox;
  /** The view as it was before the user moved the map. */
  restingView: Bbox;
  offersSearch: boolean;
  selectedId?: string;
  position?: LatLng;
  /** The map is the app's to move, until the user does something with it. */
  followsUser: boolean;
  /** The routes nearby are on their way, and the map will close in on them. */
  awaitsNearby?: boolean;
}

export type Move =
  | { type: 'locating' }
  | { type: 'located'; position: LatLng }
  | { type: 'found'; routes: readonly RouteSummary[] }
  | { type: 'mapMoved'; view: Bbox; byUser: boolean }
  /** Searches a box, and with `frame` moves the map there. */
  | { type: 'search'; bbox: Bbox; frame?: Bbox; placeName?: string }
  | { type: 'widen' }
  | { type: 'select'; routeId: string | undefined; frame?: Bbox };

/** Europe and North America: a phone's map can't show the whole world at once. */
const FIRST_FRAME: Bbox = [-88, 25, 32, 60];
const WIDEN_FACTOR = 4;
const WIDEST_VIEW_DEGREES = 120;
const NEARBY = { framedRoutes: 6, roomM: 1200, closestFrameM: 2500 };

function framed(frame: Bbox): Pick<Exploration, 'frame' | 'view' | 'restingView'> {
  // A copy, since the map moves only for a new box, and the user may have left this one.
  return { frame: [...frame], view: frame, restingView: frame };
}

/** Offline, the map stays with the last results instead of going to the user. */
export function beginExploring(lastView: Bbox | null, isOnline: boolean): Exploration {
  return {
    area: lastView ? viewArea(lastView, undefined) : { kind: 'world' },
    ...framed(lastView ?? FIRST_FRAME),
    offersSearch: false,
    followsUser: isOnline || !lastView,
  };
}

function searching(state: Exploration, area: Area, frame?: Bbox): Exploration {
  return {
    area,
    position: state.position,
    ...(frame ? framed(frame) : { frame: state.frame, view: state.view, restingView: state.view }),
    offersSearch: false,
    followsUser: false,
  };
}

/** Close enough to make out the nearest few, wherever within the radius they are. */
function nearbyFrame(centre: LatLng, routes: readonly RouteSummary[]): Bbox {
  const distances = routes.map(({ awayM }) => awayM ?? 0).sort((a, b) => a - b);
  const reachM = distances.slice(0, NEARBY.framedRoutes).at(-1) ?? NEARBY_RADIUS_M;
  return bboxAround(centre, Math.max(NEARBY.closestFrameM, reachM + NEARBY.roomM));
}

export function explore(state: Exploration, move: Move): Exploration {
  switch (move.type) {
    case 'locating':
      return { ...state, followsUser: true };
    case 'located': {
      const located = { ...state, position: move.position };
      if (!state.followsUser) return located;
      const area = nearbyArea(move.position);
      return { ...searching(located, area, areaBbox(area)), awaitsNearby: true };
    }
    case 'found':
      return state.awaitsNearby && state.area.from
        ? { ...state, ...framed(nearbyFrame(state.area.from, move.routes)), awaitsNearby: false }
        : state;
    case 'mapMoved': {
      const { view, byUser } = move;
      if (!byUser) return { ...state, view, ...(!state.offersSearch && { restingView: view }) };
      if (isSameView(state.restingView, view)) return { ...state, view };
      return { ...state, view, offersSearch: true, followsUser: false, awaitsNearby: false };
    }
    case 'search': {
      const area = viewArea(move.bbox, state.position);
      return { ...searching(state, area, move.frame), placeName: move.placeName };
    }
    case 'widen': {
      const wider = scaled(areaBbox(state.area), WIDEN_FACTOR);
      return bboxWidth(wider) > WIDEST_VIEW_DEGREES
        ? searching(state, { kind: 'world' }, FIRST_FRAME)
        : searching(state, viewArea(wider, state.position), wider);
    }
    case 'select':
      return {
        ...state,
        ...(move.frame && framed(move.frame)),
        selectedId: move.routeId,
        followsUser: false,
        awaitsNearby: false,
      };
  }
}
