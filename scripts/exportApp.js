import { join } from 'node:path';
import { ROOT, run } from './run.js';

/**
 * Runs `expo export`, which needs no platform SDK and, told so, no network.
 * @param {string[]} args
 * @param {Record<string, string>} [settings]
 * @returns {void}
 */
export function exportApp(args, settings) {
  run('npx', ['expo', 'export', ...args], {
    cwd: join(ROOT, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}
