// npm runs `prepare` after installing the checkout's dependencies, and before making a package of
// the checkout. It is the only script that `npm pack` and an install from a git URL both run.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run, STDERR_ONLY } from './run.js';

/** patches/ mends the app's libraries, so a server's own install has nothing to patch. */
function applyPatches() {
  const needed = ['patch-package', 'react-native-health'];
  if (needed.every((name) => existsSync(join(ROOT, 'node_modules', name)))) {
    run('npx', ['patch-package', '--error-on-fail']);
  }
}

function buildPackage() {
  // These describe the npm that runs us, and would mislead the npm and npx that we run.
  delete process.env.npm_package_resolved;
  delete process.env.npm_config_global;
  delete process.env.npm_config_location;
  delete process.env.npm_config_dry_run;
  delete process.env.npm_config_json;
  run('node', ['scripts/install.js']);
  run('node', ['--import', 'tsx', 'scripts/package/build.ts'], STDERR_ONLY);
}

/**
 * For a git URL, npm first runs `npm install` in a temporary clone. That inherits `--global`, and so
 * links the clone into the package's place. npm would unpack through the link and then delete the
 * clone, reporting success with nothing installed.
 * @returns {string | undefined}
 */
function findStrayLink() {
  const { _PACOTE_NO_PREPARE_: isGitInstall, npm_config_global_prefix: prefix } = process.env;
  if (!isGitInstall || !prefix) return undefined;
  const place = join(prefix, 'lib/node_modules/running-routes');
  return existsSync(place) && realpathSync(place) === realpathSync(ROOT) ? place : undefined;
}

const strayLink = findStrayLink();
// npm sets this for a package, and not for the project that it installs into.
const isPackaging = process.env.npm_package_resolved;

if (strayLink) {
  unlinkSync(strayLink);
  mkdirSync(strayLink);
} else if (isPackaging) buildPackage();
else applyPatches();
