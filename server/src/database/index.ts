export { openEmbedded } from './embedded';
export { openPostgres } from './postgres';
export { runPrepared } from './prepared';
export type * from './schema';
export { inTransaction } from './transaction';
export { fromNow, NOW } from './time';
