// Installs the file from `npm pack` outside the checkout, and uses it as an operator would.
// It runs under this Node, and under each one that the arguments name.
import assert from 'node:assert/strict'
import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { freePort, scratchFolder } from './programs.mjs'
import { npm } from './steps.mjs'

const folder = scratchFolder()
npm(['pack', '--pack-destination', folder], { quiet: true })
const tarball = join(folder, readdirSync(folder)[0] ?? '')
writeFileSync(join(folder, 'package.json'), '{"private": true}')
npm(['install', '--prefix', folder, '--no-audit', '--no-fund', tarball], { cwd: folder, quiet: true })
const command = join(folder, 'node_modules/.bin/cargo-booking')

/**
 * @param {string} node
 * @param {'serve' | 'demo'} verb
 * @param {(url: string, output: () => string) => Promise<void>} use
 */
async function whileRunning(node, verb, use) {
  const port = await freePort()
  const child = spawn(node, [command, verb], {
    cwd: folder,
    env: { PORT: String(port) },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  process.on('exit', () => child.kill())
  const exited = once(child, 'exit')
  let output = ''
  child.stdout.on('data', (text) => {
    output += text
  })
  const url = `http://127.0.0.1:${port}`
  for (let waited = 0; !output.includes(url); waited++) {
    assert.ok(child.exitCode === null && waited < 1200, `${verb} did not start:\n${output}`)
    await sleep(100)
  }
  await use(url, () => output)
  child.kill()
  assert.equal((await exited)[0], 0, `${verb} should stop cleanly`)
}

/**
 * @param {string} url
 * @param {{ token?: string, body?: object }} [options]
 */
async function call(url, { token, body } = {}) {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` }
  const response = await fetch(url, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
  const text = await response.text()
  assert.equal(response.status, 200, `${url}: ${text}`)
  return text
}

for (const node of [process.execPath, ...process.argv.slice(2)]) {
  await whileRunning(node, 'serve', async (url, output) => {
    const script = /<script src="([^"]+)"/.exec(await call(`${url}/app/`))?.[1]
    await call(url + script)
    await call(`${url}/docs`)
    const phone = '+77011234567'
    await call(`${url}/auth/code`, { body: { phone } })
    await sleep(200)
    const code = /: (\d{6}) /.exec(output())?.[1]
    const { sessionToken: token } = JSON.parse(await call(`${url}/auth/verify`, { body: { phone, code } }))
    assert.match(await call(`${url}/geo/suggest?text=almaty`, { token }), /Almaty/)
  })
  await whileRunning(node, 'demo', async (url) => {
    const { sessionToken: token } = JSON.parse(await call(`${url}/demo/sign-in`, { body: { role: 'client' } }))
    assert.match(await call(`${url}/geo/eta?fromLat=51.12&fromLng=71.43&toLat=51.13&toLng=71.44`, { token }), /etaMin/)
    const { items } = JSON.parse(await call(`${url}/orders?state=past`, { token }))
    const done = items.find((/** @type {{ status: string }} */ order) => order.status === 'completed')
    assert.match(await call(`${url}/orders/${done.id}/receipt`, { token }), /^%PDF/)
  })
  console.log(`The packed file serves and runs the demo on Node ${execFileSync(node, ['--version']).toString().trim()}`)
}
