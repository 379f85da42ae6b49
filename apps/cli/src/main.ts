#!/usr/bin/env node
import { fileURLToPath } from 'node:url'
import { readSettings, type Settings, SetupError } from '@cargo/server/settings'
import { Command, CommanderError } from 'commander'
import { version } from '../../../package.json'
import { readEnvFile } from './envFile'
import { geoCommand } from './geoCommand'

const FAILED = 1
const MISUSED = 2

/** The build puts the web export beside the bundle. From the sources, `npm run dev` has Metro serve the app. */
const webDir = import.meta.url.endsWith('.ts') ? undefined : fileURLToPath(new URL('web', import.meta.url))

const environment = (): NodeJS.ProcessEnv => ({ ...readEnvFile('.'), ...process.env })
const settings = (): Settings => readSettings(environment())

const program = new Command('cargo-booking')
  .description('A no-fee marketplace for cargo transport and special equipment.')
  .version(version)
  .showHelpAfterError('(add --help for usage)')
  .exitOverride()
  .addHelpText(
    'after',
    `
Settings come from the environment, then from .env in the current folder.
Exit codes: 0 done, ${FAILED} failed, ${MISUSED} the command line was wrong.`,
  )

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serve(settings(), webDir))

program
  .command('demo')
  .description('try the product on throw-away data, with simulated people')
  .option('--osm <file>', 'the path or URL of an .osm.pbf file, to run in a real city')
  .action(async ({ osm }: { osm?: string }) => (await import('./demo')).demo(environment(), osm, webDir))

program
  .command('doctor')
  .description('check the settings and all that they name, changing nothing')
  .option('--sms <phone>', 'also send a text to this number')
  .action(async ({ sms }: { sms?: string }) => (await import('./doctor')).doctor(settings, sms))

program
  .command('backup')
  .description('copy the database, files and secrets into one archive, even while serving')
  .argument('<file>', 'a new file, such as market.tar.gz')
  .action(async (file: string) => (await import('./dataActions')).backUp(settings(), file))

program
  .command('restore')
  .description('verify an archive, and load it into an empty installation')
  .argument('<file>')
  .option('--check', 'only verify it')
  .action(async (file: string, { check }: { check?: boolean }) => {
    const actions = await import('./dataActions')
    await (check ? actions.checkBackup(file) : actions.restoreBackup(settings(), file))
  })

program
  .command('move')
  .description('move a stopped market from DATA_DIR to DATABASE_URL and S3_URL, and verify it')
  .action(async () => (await import('./dataActions')).moveMarket(settings()))

geoCommand(program.command('geo'), () => settings().DATA_DIR)

/** An error that an operator can fix is printed as one line. Any other is a bug, and is printed with its stack. */
function explain(error: unknown): unknown {
  if (!(error instanceof Error)) return error
  if (error.name === 'AbortError') return 'Stopped. Nothing was changed.'
  return error instanceof SetupError || error.name === 'GeoError' || 'syscall' in error ? error.message : error
}

try {
  await program.parseAsync()
} catch (error) {
  if (error instanceof CommanderError) process.exit(error.exitCode === 0 ? 0 : MISUSED)
  console.error(explain(error))
  process.exit(FAILED)
}
