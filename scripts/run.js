import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const WEB_BUILD = join(ROOT, 'mobile/dist/web');

/**
 * For a step that comes before output that other programs read.
 * @type {import('node:child_process').SpawnSyncOptions}
 */
export const STDERR_ONLY = { stdio: ['ignore', 2, 2] };

/**
 * Runs a step to its end, and stops the script when the step fails.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {void}
 */
export function run(command, args, options = {}) {
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    // npm and npx are batch files there.
    shell: process.platform === 'win32',
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.join(' ')}`, error?.message ?? '');
  process.exit(status ?? 1);
}
