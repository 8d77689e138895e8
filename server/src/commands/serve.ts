import { startServer } from '../server';
import { readSettings } from '../settings';
import { runCommand } from './command';

runCommand(async () => {
  await startServer(readSettings('production', process.env));
});
