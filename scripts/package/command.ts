#!/usr/bin/env node
// The package's `running-routes` command: `npm start`, with the builds that the package brings.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import envPaths from 'env-paths';
import { name, version } from '../../package.json';
import { readOrShowUsage } from '../usage';

// In the user's own folders, where no upgrade or uninstall of the package reaches it.
const DEFAULT_DATA_DIR = envPaths(name, { suffix: '' }).data;

const HELP = `Usage: ${name} [--help] [--version]

Serves the app and its API in local mode, and prints the URL. Ctrl-C stops it.

Settings are environment variables:
  PORT      The port; 0 picks a free one (3000)
  HOST      The address to listen on; 0.0.0.0 lets phones in (127.0.0.1)
  DATA_DIR  The database's folder (${DEFAULT_DATA_DIR})

The others are in ${fileURLToPath(new URL('../../../docs/server.md', import.meta.url))}`;

const { values: asked } = readOrShowUsage(HELP, () =>
  parseArgs({
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  }),
);
if (asked.help) console.log(HELP);
else if (asked.version) console.log(version);
else {
  process.env.DATA_DIR ||= DEFAULT_DATA_DIR;
  process.env.WEB_DIR ||= fileURLToPath(new URL('web', import.meta.url));
  await import('../../server/src/commands/local');
}
