// Applies patches/. They mend native code only, so an install without the app's dependencies or
// the development tools, such as a server's, has nothing to patch.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.js';

/** @type {(name: string) => boolean} */
const isInstalled = (name) => existsSync(join(ROOT, 'node_modules', name));

if (isInstalled('patch-package') && isInstalled('react-native-health')) {
  run('npx', ['patch-package', '--error-on-fail']);
}
