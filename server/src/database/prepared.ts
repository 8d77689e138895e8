import type { Compilable, RawBuilder } from 'kysely';
import type { Database } from './schema';

const MARK = '/* prepared */ ';
const names = new Map<string, string>();

/**
 * Runs a query as a named statement, which each connection parses once and may plan once.
 * Every distinct text is kept for good, so all that users send must be in its parameters.
 */
export async function runPrepared<Row>(
  db: Database,
  query: Compilable<Row> | RawBuilder<Row>,
): Promise<Row[]> {
  const compiled = query.compile(db);
  const { rows } = await db.executeQuery<Row>({ ...compiled, sql: MARK + compiled.sql });
  return rows;
}

/** The name under which to prepare a text that came through `runPrepared`. */
export function statementName(text: string): string | undefined {
  if (!text.startsWith(MARK)) return undefined;
  if (!names.has(text)) names.set(text, `s${names.size}`);
  return names.get(text);
}
