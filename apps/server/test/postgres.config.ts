import { defineConfig } from 'vitest/config'
import { testsOf } from '../../../vitest.config'

/** These open no database, so a second run would show nothing new. */
const WITHOUT_DATABASE = [
  'search/**',
  'live/{areas,liveMap}.test.ts',
  'system/{connectionPriority,rateLimit,stopping}.test.ts',
]

/** The server's tests again, on PostgreSQL. */
export default defineConfig({
  test: testsOf({
    include: ['apps/server/test/**/*.test.ts'],
    exclude: WITHOUT_DATABASE.map((pattern) => `apps/server/test/${pattern}`),
    globalSetup: ['apps/server/test/support/startPostgres.ts'],
  }),
})
