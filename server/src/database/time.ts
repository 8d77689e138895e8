import { sql, type RawBuilder } from 'kysely';

/** The database's clock, which every process agrees on. */
export const NOW = sql<Date>`now()`;

/** A time after `NOW`, given as a PostgreSQL interval such as `10 minutes`. */
export function fromNow(interval: string): RawBuilder<Date> {
  return sql<Date>`now() + ${interval}::interval`;
}
