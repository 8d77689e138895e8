import type { RoutePoint } from '../geo';
import { checkLimit } from './refusal';
import { sportNamed } from './sports';
import { numberIn, timeIn, utcOffsetIn } from './values';
import type { Workout } from './workout';
import type { XmlReader } from './xml';

/** A multisport file has an activity for each leg, and a transition between them. */
const WORKOUT_ELEMENTS = new Set(['Activity', 'Course', 'Transition']);

export function tcxReader(): XmlReader<Workout[]> {
  const workouts: Workout[] = [];
  let workout: Workout = { points: [] };
  let point: RoutePoint = { lat: NaN, lng: NaN };
  let tracksInLap = 0;
  let followsPause = false;
  let pointCount = 0;

  function readTime(text: string | undefined): number | undefined {
    const time = timeIn(text);
    if (text && workout.startedAt === undefined) {
      workout.startedAt = time;
      workout.utcOffsetMin = utcOffsetIn(text);
    }
    return time;
  }

  function addPoint(): void {
    if (Number.isNaN(point.lat)) return;
    checkLimit('points', ++pointCount);
    if (followsPause) point.gap = true;
    followsPause = false;
    workout.points.push(point);
  }

  function addToTotal(total: 'distanceM' | 'durationSec', text: string): void {
    workout[total] = (workout[total] ?? 0) + (numberIn(text) ?? 0);
  }

  return {
    open(name, attributes, parent) {
      if (name === 'Trackpoint' || name === 'CoursePoint') {
        // A course's cue has a position too, which must not move the last point of the track.
        point = { lat: NaN, lng: NaN };
      } else if (name === 'Track') {
        // Each lap opens a track of its own; a further one means that the timer was stopped.
        if (++tracksInLap > 1) followsPause = true;
      } else if (name === 'Lap') {
        tracksInLap = 0;
        readTime(attributes.StartTime);
      } else if (WORKOUT_ELEMENTS.has(name)) {
        // TCX has no word for swimming, so a leg that names no sport is no running leg.
        const isLeg = parent === 'FirstSport' || parent === 'NextSport';
        const sport = sportNamed(attributes.Sport ?? '') ?? (isLeg ? 'other' : undefined);
        workout = { points: [], sport };
      }
    },
    close(name, text, parent) {
      if (parent === 'Position') {
        if (name === 'LatitudeDegrees') point.lat = numberIn(text) ?? NaN;
        if (name === 'LongitudeDegrees') point.lng = numberIn(text) ?? NaN;
      } else if (parent === 'Trackpoint') {
        if (name === 'Time') point.t = readTime(text);
        if (name === 'AltitudeMeters') point.altM = numberIn(text);
      } else if (name === 'Trackpoint') {
        addPoint();
      } else if (parent === 'Lap') {
        if (name === 'DistanceMeters') addToTotal('distanceM', text);
        if (name === 'TotalTimeSeconds') addToTotal('durationSec', text);
      } else if (name === 'Name' && parent === 'Course') {
        workout.title = text;
      } else if (WORKOUT_ELEMENTS.has(name)) {
        // An indoor ride is skipped as a ride, but one empty workout is enough to say so.
        if (workout.points.length > 0 || workouts.length === 0) workouts.push(workout);
      }
    },
    result: () => workouts,
  };
}
