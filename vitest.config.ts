import { defineConfig } from 'vitest/config'

/** These replace a module, which works only on a fresh import. */
const MOCKING = ['apps/server/test/geo/withoutValhalla.test.ts']

const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 120_000 }

export const testsOf = ({ include, exclude = [], globalSetup = [] }) => ({
  globalSetup: ['scripts/vitestSetup.mjs', ...globalSetup],
  projects: [
    {
      test: {
        ...TIMEOUTS,
        name: 'shared',
        include,
        exclude: [...exclude, ...MOCKING, 'apps/server/test/cluster/**'],
        // Each test starts its own server, so files can share one import of it.
        isolate: false,
      },
    },
    { test: { ...TIMEOUTS, name: 'isolated', include: MOCKING } },
  ],
})

export default defineConfig({
  test: testsOf({
    include: ['{packages/*,apps/server,bench,demo,faults,scripts}/test/**/*.test.ts', 'apps/mobile/test/*.spec.ts'],
  }),
})
