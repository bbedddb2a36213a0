import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker's server holds about 16 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{packages,server,bench}/**/__tests__/*.test.ts'] },
      },
      { extends: true, test: { name: 'api', include: ['test/api/**/*.test.ts'] } },
    ],
  },
});
