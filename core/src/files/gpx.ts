import type { RoutePoint } from '../geo';
import { checkLimit } from './refusal';
import { otherSportInTitle, sportNamed } from './sports';
import { numberIn, timeIn, utcOffsetIn } from './values';
import type { Workout } from './workout';
import type { XmlReader } from './xml';

/** A track that starts this long after the one before it is another outing. */
const LONGEST_BREAK_MS = 2 * 60 * 60 * 1000;

/**
 * A track point as nearly every app writes it, with no entity, comment or CDATA in it. Where there
 * is no JIT, as on a phone, matching it is several times faster than parsing it.
 */
const USUAL_POINT = new RegExp(
  [
    '<trkpt (?:lat="([^"<&]*)" lon="([^"<&]*)"|lon="([^"<&]*)" lat="([^"<&]*)")>',
    '(?:<ele>([^<&]*)</ele>',
    ')?(?:<time>([^<&]*)</time>',
    ')?(?:<extensions>[^<]*(?:<(?![!?]|/?extensions>|/?trkpt)[^<]*)*</extensions>',
    ')?</trkpt>',
  ]
    .map((part) => `\\s*${part}`)
    .join(''),
  'y',
);

function isTimed(point: RoutePoint): boolean {
  return point.t !== undefined;
}

function continues(earlier: Workout, later: Workout): boolean {
  if (earlier.sport && later.sport && earlier.sport !== later.sport) return false;
  const end = earlier.points.findLast(isTimed)?.t;
  const start = later.points.find(isTimed)?.t;
  if (end === undefined || start === undefined) return end === start;
  return start >= end && start - end <= LONGEST_BREAK_MS;
}

/** Some apps begin a new track after each pause; others keep a whole year in one file. */
function joinOutings(tracks: readonly Workout[]): Workout[] {
  const outings: Workout[] = [];
  let previous: Workout | undefined;
  for (const track of tracks) {
    const outing = outings.at(-1);
    if (outing && previous && continues({ ...previous, sport: outing.sport }, track)) {
      for (const point of track.points) outing.points.push(point);
      outing.sport ??= track.sport;
    } else {
      outings.push(track);
    }
    previous = track;
  }
  return outings;
}

export function gpxReader(): XmlReader<Workout[]> {
  const tracks: Workout[] = [];
  const routes: Workout[] = [];
  let line: Workout = { points: [] };
  let point: RoutePoint = { lat: NaN, lng: NaN };
  let fileTitle: string | undefined;
  let startsSegment = true;
  let hasSeenTime = false;
  let pointCount = 0;

  function addPoint(lat: string | undefined, lng: string | undefined): void {
    checkLimit('points', ++pointCount);
    point = { lat: numberIn(lat) ?? NaN, lng: numberIn(lng) ?? NaN };
    if (startsSegment) point.gap = true;
    startsSegment = false;
    line.points.push(point);
  }

  function setTime(text: string): void {
    point.t = timeIn(text);
    if (!hasSeenTime) line.utcOffsetMin = utcOffsetIn(text);
    hasSeenTime = true;
  }

  return {
    skim(text, at, parent) {
      if (parent !== 'trkseg') return at;
      let end = (USUAL_POINT.lastIndex = at);
      for (let found; (found = USUAL_POINT.exec(text)); end = USUAL_POINT.lastIndex) {
        addPoint(found[1] ?? found[4], found[2] ?? found[3]);
        point.altM = numberIn(found[5]);
        if (found[6] !== undefined) setTime(found[6]);
      }
      return end;
    },
    open(name, attributes) {
      if (name === 'trkpt' || name === 'rtept') {
        addPoint(attributes.lat, attributes.lon);
      } else if (name === 'trkseg') {
        startsSegment = true;
      } else if (name === 'trk' || name === 'rte') {
        line = { points: [] };
        startsSegment = true;
        hasSeenTime = false;
      }
    },
    close(name, text, parent) {
      if (parent === 'trkpt' || parent === 'rtept') {
        if (name === 'ele') point.altM = numberIn(text);
        if (name === 'time') setTime(text);
      } else if (parent === 'trk' || parent === 'rte') {
        if (name === 'name') line.title = text;
        if (name === 'type') line.sport = sportNamed(text);
      } else if (name === 'trk' || name === 'rte') {
        if (line.points.length > 0) (name === 'trk' ? tracks : routes).push(line);
      } else if (name === 'name' && (parent === 'metadata' || parent === 'gpx')) {
        fileTitle = text;
      }
    },
    result() {
      // Beside a track, a route is the plan for it.
      const outings = joinOutings(tracks.length > 0 ? tracks : routes);
      return outings.map((outing) => {
        const title = outing.title?.trim() || fileTitle;
        return { ...outing, title, sport: outing.sport ?? otherSportInTitle(title ?? '') };
      });
    },
  };
}
