import { buildServer, buildWeb } from './bundles.mjs'
import { install } from './steps.mjs'

await install()
await buildServer()
await buildWeb()
