// Exports the browser build. Usage: node scripts/build-web.js [OUT_DIR]
// It has the local stand-ins unless LOCAL_MODE=off.
import { resolve } from 'node:path';
import { WEB_BUILD } from './run.js';
import { exportApp } from './exportApp.js';
import { copyMapFiles } from './mapFiles.js';

const outDir = resolve(process.argv[2] ?? WEB_BUILD);

exportApp(['--platform=web', `--output-dir=${outDir}`], {
  LOCAL_MODE: process.env.LOCAL_MODE ?? 'on',
});
copyMapFiles(outDir);
