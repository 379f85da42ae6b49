import { defineConfig } from 'vitest/config'

/** These replace a module, which works only on a fresh import. */
const MOCKING = ['apps/server/test/geo/withoutValhalla.test.ts']

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: [
            '{packages/*,apps/server,bench,demo,faults,scripts}/test/**/*.test.ts',
            'apps/mobile/test/*.spec.ts',
          ],
          exclude: [...MOCKING, 'apps/server/test/cluster/**'],
          // Each test starts its own server, so files can share one import of it.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MOCKING } },
    ],
  },
})
