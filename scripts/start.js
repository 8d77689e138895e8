// Serves the API and the browser build in local mode.
import { WEB_BUILD } from './run.js';

process.env.WEB_DIR ||= WEB_BUILD;
await import('../server/src/commands/local');
