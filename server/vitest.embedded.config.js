import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'embedded',
    include: ['src/**/*.test.ts'],
    exclude: ['**/*.postgres.test.ts'],
    globalSetup: 'src/testing/embedded.setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
