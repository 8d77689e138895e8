import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { ROOT } from './run.js';

const MAP_FILES = ['maplibre-gl/dist/maplibre-gl-worker.mjs', 'world-atlas/countries-50m.json'];

/**
 * Adds the files that the browser's map fetches from /map/, which Metro cannot bundle.
 * @param {string} outDir
 * @returns {void}
 */
export function copyMapFiles(outDir) {
  const { resolve } = createRequire(join(ROOT, 'mobile/package.json'));
  mkdirSync(join(outDir, 'map'), { recursive: true });
  for (const file of MAP_FILES) copyFileSync(resolve(file), join(outDir, 'map', basename(file)));
}
