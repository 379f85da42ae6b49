// The process that cappedMarket.ts starts.
import { readSettings, startServer } from '../../src'

const server = await startServer(readSettings(process.env))
process.on('message', () => process.send({ peakMb: process.resourceUsage().maxRSS / 1024 }))
process.on('disconnect', () => server.stop().then(() => process.exit()))
process.send({ url: server.url })
