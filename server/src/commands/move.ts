import { existsSync } from 'node:fs';
import { openEmbedded, openPostgres } from '../database';
import { clusterPath } from '../database/embedded';
import { moveData } from '../move/move';
import { readSettings } from '../settings';
import { runCommand } from './command';

runCommand(async () => {
  const { DATA_DIR, DATABASE_URL } = readSettings('local', process.env);
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the PostgreSQL database to move into.');
  if (!existsSync(clusterPath(DATA_DIR))) throw new Error(`There is no database in ${DATA_DIR}.`);
  const target = await openPostgres(DATABASE_URL);
  const source = await openEmbedded(DATA_DIR);
  try {
    const { users, routes } = await moveData(source, target);
    console.log(`Copied ${users} user(s) and ${routes} route(s). ${DATA_DIR} keeps its own.`);
  } finally {
    await Promise.all([source.destroy(), target.destroy()]);
  }
});
