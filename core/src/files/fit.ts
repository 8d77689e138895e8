import FitParser from 'fit-file-parser';
import type { RoutePoint } from '../geo';
import { pausesBetween, type TimerEvent } from '../runs';
import { fitBatches } from './fitBatches';
import { checkLimit } from './refusal';
import { sportNamed, type Sport } from './sports';
import { paced } from './streams';
import type { Workout } from './workout';

type Decoded = Awaited<ReturnType<FitParser['parseAsync']>>;
type Session = NonNullable<Decoded['sessions']>[number];

/** FIT's names for a workout of no particular sport. */
const UNSPECIFIED_SPORTS = new Set(['generic', 'all', 'multisport']);
const ZONE_STEP_MIN = 15;
const FURTHEST_ZONE_MIN = 14 * 60;
/** More legs than any swimrun has. */
const MOST_SESSIONS = 1000;

/** The parser's types say that times are strings, but they are dates. */
function millis(time: unknown): number | undefined {
  return time instanceof Date ? time.getTime() : undefined;
}

/** FIT's sports are a closed list, so any that is not running is known to be another. */
function sportOf(name: unknown): Sport | undefined {
  if (typeof name !== 'string' || UNSPECIFIED_SPORTS.has(name)) return undefined;
  return sportNamed(name) ?? 'other';
}

/** Zero says nothing: watches that know no zone write their local time as UTC. */
function utcOffsetOf({ activity }: Decoded): number | undefined {
  const aheadMs = Number(millis(activity?.local_timestamp)) - Number(millis(activity?.timestamp));
  const offsetMin = Math.round(aheadMs / 60_000 / ZONE_STEP_MIN) * ZONE_STEP_MIN;
  return offsetMin !== 0 && Math.abs(offsetMin) <= FURTHEST_ZONE_MIN ? offsetMin : undefined;
}

function timerEventsIn({ events = [] }: Decoded): TimerEvent[] {
  return events.flatMap(({ event, event_type: type, timestamp }) => {
    const [isStop, time] = [String(type).startsWith('stop'), millis(timestamp)];
    const isTimer = event === 'timer' && (isStop || type === 'start');
    return isTimer && time !== undefined ? { isStop, time } : [];
  });
}

/** Each session lasts until the next begins, which holds even where a watch's own ends are off. */
function splitIntoLegs(whole: Workout, sessions: readonly Session[]): Workout[] {
  const starts = sessions.map((session) => millis(session.start_time));
  const legs = sessions.map((session, index): Workout => ({
    ...whole,
    points: [],
    sport: sportOf(session.sport),
    startedAt: starts[index],
    distanceM: session.total_distance,
    durationSec: session.total_timer_time ?? session.total_elapsed_time,
    elevationGainM: session.total_ascent,
  }));
  let current = 0;
  for (const point of whole.points) {
    while ((point.t ?? -Infinity) >= (starts[current + 1] ?? Infinity)) current++;
    legs[current]?.points.push(point);
  }
  // In a multisport file, a leg without a sport is no running leg.
  const hasNamedLeg = legs.some((leg) => leg.sport);
  return legs.map((leg) => ({ ...leg, sport: leg.sport ?? (hasNamedLeg ? 'other' : whole.sport) }));
}

export async function readFit(bytes: Uint8Array): Promise<Workout[]> {
  const parser = new FitParser();
  const points: RoutePoint[] = [];
  const sessions: Session[] = [];
  const timerEvents: TimerEvent[] = [];
  const whole: Workout = { points };

  for await (const batch of paced(fitBatches(bytes))) {
    const decoded = await parser.parseAsync(batch.buffer as ArrayBuffer);
    for (const record of decoded.records ?? []) {
      const { position_lat: lat, position_long: lng } = record;
      if (lat === undefined || lng === undefined) continue;
      const altM = record.enhanced_altitude ?? record.altitude;
      points.push({ lat, lng, altM, t: millis(record.timestamp) });
    }
    checkLimit('points', Math.max(points.length, timerEvents.length));
    for (const session of decoded.sessions ?? []) {
      if (sessions.length < MOST_SESSIONS) sessions.push(session);
    }
    for (const event of timerEventsIn(decoded)) timerEvents.push(event);
    const course = decoded.messages?.course?.[0];
    whole.title ??= course?.name;
    whole.sport ??= sportOf(decoded.sports?.[0]?.sport ?? course?.sport);
    whole.utcOffsetMin ??= utcOffsetOf(decoded);
  }
  // The last stop only ends the recording. One just before it is a pause that was never resumed.
  if (timerEvents.at(-1)?.isStop) timerEvents.pop();
  whole.pauses = pausesBetween(timerEvents);
  return sessions.length > 0 ? splitIntoLegs(whole, sessions) : [whole];
}
