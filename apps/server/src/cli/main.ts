#!/usr/bin/env node
import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { Command } from 'commander'
import { version } from '../../../../package.json'
import { readSettings, SetupError } from '../infra/settings'
import { geoCommand } from './geoCommand'

if (existsSync('.env')) process.loadEnvFile()

/** The build puts the web export beside the bundle. */
const webDir = fileURLToPath(new URL('web', import.meta.url))

const program = new Command('cargo-booking')
  .description(
    'A no-fee marketplace for cargo transport and special equipment. Settings come from the environment or .env.',
  )
  .version(version)

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve')).serve(readSettings(process.env), webDir))

program
  .command('demo')
  .description('try the product on throw-away data, with simulated people')
  .option('--osm <file>', 'the path or URL of an .osm.pbf file, to run in a real city')
  .action(async ({ osm }: { osm?: string }) => (await import('./demo')).demo(osm, webDir))

program.addCommand(geoCommand(() => readSettings(process.env).DATA_DIR))

try {
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error)
  process.exit(1)
}
