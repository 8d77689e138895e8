import {
  aggregateRecord,
  getChanges,
  readRecords,
  type RecordResult,
} from 'react-native-health-connect';

/** Routes come inline, at thousands of points each. */
const PAGE_SIZE = 10;
/** How far back an app may read without the history permission. */
const RECENT_MS = 30 * 24 * 3600_000;

export type Session = RecordResult<'ExerciseSession'>;

interface Cursor {
  /** Covers whatever is written or changed from the first listing on. */
  changesToken: string;
  /** Sessions that began earlier have not been listed. */
  before: number;
}

export interface SessionPage {
  sessions: Session[];
  areChanges?: boolean;
  deletedIds?: string[];
  cursor: Cursor;
  hasMore: boolean;
}

const iso = (time: number): string => new Date(time).toISOString();

function isRefusal(error: unknown): boolean {
  return (error as { code?: unknown }).code === 'PERMISSION_ERROR';
}

async function* sessionsBetween(from: number, start: Cursor): AsyncGenerator<SessionPage> {
  let { before } = start;
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'between', startTime: iso(from), endTime: iso(start.before) },
      ascendingOrder: false,
      pageSize: PAGE_SIZE,
      pageToken,
    });
    pageToken = page.pageToken;
    const hasMore = Boolean(pageToken);
    const oldest = page.records.at(-1);
    // The next page may hold a session that began in the same instant.
    if (oldest) before = Date.parse(oldest.startTime) + (hasMore ? 1 : 0);
    yield { sessions: page.records, cursor: { ...start, before }, hasMore };
  } while (pageToken);
}

/** Always asks, since older sessions appear when the user allows history later on. */
async function* earlierSessions(cursor: Cursor): AsyncGenerator<SessionPage> {
  try {
    yield* sessionsBetween(0, cursor);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const from = Date.now() - RECENT_MS;
    if (from < cursor.before) yield* sessionsBetween(from, cursor);
  }
}

async function* allSessions(): AsyncGenerator<SessionPage> {
  // The token comes first, so that nothing written during the listing is missed.
  const { nextChangesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  yield* earlierSessions({ changesToken: nextChangesToken, before: Date.now() });
}

/** What has changed since the cursor, then what lies before it. */
export async function* sessionPages(start: Cursor | null): AsyncGenerator<SessionPage> {
  if (!start) return yield* allSessions();
  let cursor = start;
  for (let hasMore = true; hasMore;) {
    const changes = await getChanges({ changesToken: cursor.changesToken });
    if (changes.changesTokenExpired) return yield* allSessions();
    cursor = { ...cursor, changesToken: changes.nextChangesToken };
    hasMore = changes.hasMore;
    yield {
      sessions: changes.upsertionChanges.map(({ record }) => record as Session),
      areChanges: true,
      deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
      cursor,
      hasMore,
    };
  }
  yield* earlierSessions(cursor);
}

/** A session carries no distance: the app that recorded it writes that separately. */
export async function distanceOf(session: Session): Promise<number | undefined> {
  const { startTime, endTime, metadata } = session;
  try {
    const totals = await aggregateRecord({
      recordType: 'Distance',
      timeRangeFilter: { operator: 'between', startTime, endTime },
      dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
    });
    return totals.DISTANCE.inMeters;
  } catch (error) {
    if (isRefusal(error)) return undefined;
    throw error;
  }
}
