import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test } from 'vitest'
import { listen } from '../../testkit/listen'
import { runChecks } from '../checks/runChecks.mjs'

const check = (name, code, more) => ({ name, command: [process.execPath, '-e', code], cores: 1, ...more })

async function run(checks, { cores = 2, signal = new AbortController().signal } = {}) {
  const printed = []
  const hasPassed = await runChecks(checks, { cores, signal, print: (text) => printed.push(text) })
  return { hasPassed, printed: printed.join('\n') }
}

test('checks start in their order, as many at once as there are cores for', async () => {
  const { hasPassed, printed } = await run([
    check('a', ''),
    check('b', ''),
    check('wide', '', { cores: 3 }),
    check('c', ''),
  ])
  expect(hasPassed).toBe(true)
  const events = printed.match(/(?<=^(--|==) )\w+: \w+/gm)
  expect(events.slice(0, 2)).toEqual(['a: started', 'b: started'])
  expect(events.slice(4)).toEqual(['wide: started', 'wide: passed', 'c: started', 'c: passed'])
})

test('a failure fails the run, holds back only what depends on it, and is shown again at the end', async () => {
  const { hasPassed, printed } = await run(
    [
      check('build', 'console.error("the reason"); process.exit(3)'),
      check('browser', '', { after: 'build' }),
      check('lint', ''),
    ],
    { cores: 1 },
  )
  expect(hasPassed).toBe(false)
  expect(printed).toMatch(
    /== lint: passed.*the reason\s+build +\d:\d\d +FAILED\nbrowser +not run\nlint +\d:\d\d +passed\s+Not passed: build, browser\./s,
  )
})

test('an interrupt fails the run, starts nothing more, and ends even a child that ignores it', async () => {
  const server = createServer()
  onTestFinished(() => void server.close())
  const child = `process.on('SIGINT', () => {}); require('net').connect(${await listen(server)}, '127.0.0.1')`
  const parent = `require('child_process').spawn(process.execPath, ['-e', ${JSON.stringify(child)}])`
  const stopper = new AbortController()
  const running = run([check('long', parent), check('next', '')], { cores: 1, signal: stopper.signal })
  const [connection] = await once(server, 'connection')
  stopper.abort()
  await once(connection.resume(), 'close')
  expect(await running).toEqual({ hasPassed: false, printed: expect.stringMatching(/stopped\nnext +not run/) })
})
