import { defineConfig } from 'vitest/config'

/** The tests that need PostgreSQL, Valkey and S3 together. */
export default defineConfig({
  test: {
    include: ['apps/server/test/cluster/**/*.test.ts'],
    globalSetup: ['scripts/vitestSetup.mjs', 'apps/server/test/cluster/startServices.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    isolate: false,
  },
})
