// Serves the API and the browser build in local mode.
import { join } from 'node:path';
import { ROOT } from './run.js';

process.env.WEB_DIR ||= join(ROOT, 'mobile/dist/web');
await import('../server/src/commands/local');
