// Runs the `cargo-booking` command from a checkout, after installing and building what is missing.
import { buildServer, buildWeb } from './bundles.mjs'
import { install } from './steps.mjs'

await install()
await buildServer()
if (['serve', 'demo'].includes(process.argv[2] ?? '')) await buildWeb()
await import(new URL('../dist/cli.js', import.meta.url).href)
