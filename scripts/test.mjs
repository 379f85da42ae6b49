// `npm test` needs only Node. With --full it goes on to what needs other programs.
import { delimiter } from 'node:path'
import { checkPhoneBundles } from './phoneBundles.mjs'
import { findChromium, findPostgres, findSeaweed, findValkey } from './programs.mjs'
import { EXPO_ENV, install, npm } from './steps.mjs'

/** @type {(title: string, ...call: Parameters<typeof npm>) => void} */
function step(title, args, options) {
  console.log(`\n== ${title}`)
  npm(args, options)
}

const isFull = process.argv.includes('--full')
// Looked for first, so that nobody waits minutes to hear what is missing.
const chromium = isFull ? findChromium() : ''
if (isFull) for (const find of [findPostgres, findValkey, findSeaweed]) find()

await install()
step('Lint', ['run', 'lint'])
step('Types', ['run', 'types'])
step('Domain, client, demo, and the server on SQLite', ['exec', '--', 'vitest', 'run'], { env: { DATABASE_URL: '' } })
step('The app under the iOS and Android presets', ['test', '-w', '@cargo/mobile'], {
  env: { ...EXPO_ENV, DATABASE_URL: '' },
})

if (isFull) {
  // It needs the packages that have just been installed.
  const { startPostgres } = await import('./services.mjs')
  const DATABASE_URL = process.env.DATABASE_URL || (await startPostgres()).url
  step('The server on PostgreSQL', ['exec', '--', 'vitest', 'run', 'apps/server'], { env: { DATABASE_URL } })
  step('Several servers, with Valkey and S3', ['run', 'test:cluster'], { env: { TEST_DATABASE_URL: DATABASE_URL } })
  step('A short fault run', ['run', 'faults'])
  step('Build', ['run', 'build'])
  step('The app in Chromium', ['exec', '--', 'playwright', 'test'], {
    env: { CHROMIUM_PATH: chromium, DATABASE_URL: '' },
  })
  console.log('\n== iOS and Android bundles')
  await checkPhoneBundles()
  const otherNodes = process.env.OTHER_NODES?.split(delimiter) ?? []
  step('The packed file', ['exec', '--', 'node', 'scripts/checkPackage.mjs', ...otherNodes])
}
console.log('\nEverything passed.')
