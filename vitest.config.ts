import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,demo}/test/**/*.test.ts', 'apps/mobile/test/*.spec.ts'],
    // Each test starts its own server, so files can share one import of it.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
})
