import type { RoutePoint } from '../geo';
import { checkLimit } from './refusal';
import { sportNamed } from './sports';
import { numberIn, timeIn, utcOffsetIn } from './values';
import type { Workout } from './workout';
import type { XmlReader } from './xml';

/** A track that starts this long after the one before it is another outing. */
const LONGEST_BREAK_MS = 2 * 60 * 60 * 1000;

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

  function readPointField(name: string, text: string): void {
    if (name === 'ele') point.altM = numberIn(text);
    if (name !== 'time') return;
    point.t = timeIn(text);
    if (!hasSeenTime) line.utcOffsetMin = utcOffsetIn(text);
    hasSeenTime = true;
  }

  return {
    open(name, attributes) {
      if (name === 'trkpt' || name === 'rtept') {
        checkLimit('points', ++pointCount);
        point = { lat: numberIn(attributes.lat) ?? NaN, lng: numberIn(attributes.lon) ?? NaN };
        if (startsSegment) point.gap = true;
        startsSegment = false;
        line.points.push(point);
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
        readPointField(name, text);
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
      return outings.map((outing) => ({ ...outing, title: outing.title?.trim() || fileTitle }));
    },
  };
}
