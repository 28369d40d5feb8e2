import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['test/**/*.test.ts', '../contract/test/**/*.test.ts'],
    globalSetup: ['../scripts/buildServer.mjs', 'test/support/emptyDatabase.ts'],
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
