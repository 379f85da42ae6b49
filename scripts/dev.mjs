// Serves the checkout's sources on one loopback address, and reloads the server and the web app when they change.
// The arguments go to the command, so `npm run dev -- demo` runs the demo in place of an ordinary server.
import { createRequire } from 'node:module'
import { join } from 'node:path'
import { createInterface } from 'node:readline'
import { onInterrupt, startGroup } from './processGroup.mjs'
import { freePort } from './programs.mjs'
import { EXPO_ENV, install, ROOT } from './steps.mjs'

const HOST = '127.0.0.1'
const APP = join(ROOT, 'apps/mobile')

await install()
// These need the packages that have just been installed.
const { startDevProxy } = await import('./devProxy.mjs')
const { tsImport } = await import('tsx/esm/api')
const { readEnvFile } = await tsImport('../apps/cli/src/envFile.ts', import.meta.url)
const { resolve } = createRequire(join(APP, 'package.json'))

const port = Number(process.env.PORT || readEnvFile(ROOT).PORT || 3000)
const [serverPort, metroPort] = [await freePort(), await freePort()]
const [server, metro] = [`http://${HOST}:${serverPort}`, `http://${HOST}:${metroPort}`]
const address = await startDevProxy({ host: HOST, port, server, metro }).catch((error) => {
  console.error(`PORT: cannot listen on ${HOST}:${port} (${error.message})`)
  process.exit(1)
})

const verb = process.argv.length > 2 ? process.argv.slice(2) : ['serve']
const groups = [
  startGroup([process.execPath, resolve('tsx/cli'), 'watch', '--clear-screen=false', 'apps/cli/src/main.ts', ...verb], {
    cwd: ROOT,
    env: { HOST, PORT: String(serverPort) },
  }),
  startGroup([process.execPath, resolve('expo/bin/cli'), 'start', '--localhost', '--port', String(metroPort)], {
    cwd: APP,
    // With CI set, Metro does not watch for changes. Unless headless, Expo downloads a debugger and announces itself
    // on the local network.
    env: { ...EXPO_ENV, CI: undefined, EXPO_UNSTABLE_HEADLESS: '1' },
  }),
]

// Both print their own addresses, at which the app would not work.
const innerAddress = new RegExp(`http://[\\w.]+:(${serverPort}|${metroPort})`, 'g')
for (const input of groups.flatMap(({ stdout, stderr }) => [stdout, stderr])) {
  createInterface({ input }).on('line', (line) => console.log(line.replace(innerAddress, address)))
}
console.log(`Open ${address}/app/. The first load builds the app, which can take a minute. Ctrl+C stops everything.`)

const interrupted = new Promise((resolve) => onInterrupt(() => resolve(0)))
const exitCode = await Promise.race([interrupted, ...groups.map(({ ended }) => ended.then(() => 1))])
await Promise.all(groups.map((group) => group.stop()))
process.exit(exitCode)
