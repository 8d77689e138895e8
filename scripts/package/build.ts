// Builds the package's command, and beside it the browser build that it serves.
import { rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { bin } from '../../package.json';
import { bundleCommand } from '../../server/scripts/bundle';
import { ROOT, run } from '../run.js';

const command = join(ROOT, bin['running-routes']);

rmSync(dirname(command), { recursive: true, force: true });
bundleCommand(join(ROOT, 'scripts/package/command.ts'), command);
run('node', ['scripts/build-web.js', join(dirname(command), 'web')], { env: { LOCAL_MODE: 'on' } });
