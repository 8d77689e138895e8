import { defineProject } from 'vitest/config';
import { findPostgresBinaries } from './src/testing/cluster.ts';

const isInstalled = findPostgresBinaries() !== undefined;
if (!isInstalled) {
  if (process.env.CI) throw new Error('CI must test on PostgreSQL too, but found no initdb.');
  console.warn('Skipping the server tests on PostgreSQL: found no initdb. Install it to run them.');
}

export default defineProject({
  test: {
    name: 'postgres',
    include: isInstalled ? ['src/**/*.test.ts'] : [],
    exclude: ['**/*.embedded.test.ts'],
    globalSetup: isInstalled ? 'src/testing/postgres.setup.ts' : [],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
