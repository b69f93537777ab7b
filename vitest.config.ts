import { defineConfig } from 'vitest/config';

const serverTestsOn = (engine: string) => ({
  test: {
    name: engine,
    include: ['server/test/**/*.test.ts'],
    // Production and its commands exist only on PostgreSQL.
    exclude: engine === 'pglite' ? ['server/test/operations'] : [],
    globalSetup: ['server/test/support/cities.ts', `server/test/support/${engine}.ts`],
    setupFiles: 'server/test/support/matchers.ts',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'contract', include: ['contract/**/*.test.ts'], testTimeout: 60_000 } },
      serverTestsOn('pglite'),
      serverTestsOn('postgres'),
    ],
  },
});
