import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gazetteerDataSchema } from '@cargo/domain'
import { expect } from 'vitest'
import { builtCommand } from '../../../../testkit/serverProcess'
import { importRegion } from '../../src/services/geo'
import { test } from '../fixtures'
import { until } from '../support'
import { downloadSite, fileOf, streetsFound, village } from './extracts'

const CLI = await builtCommand()

function geo({ dataDir }, ...args) {
  const child = spawn(process.execPath, [CLI, 'geo', ...args], {
    env: { ...process.env, DATA_DIR: dataDir },
  })
  const printed = { out: '', err: '' }
  child.stdout.on('data', (text) => (printed.out += text))
  child.stderr.on('data', (text) => (printed.err += text))
  return Object.assign(
    once(child, 'close').then(([code]) => ({ code, ...printed })),
    { child },
  )
}

test('an operator imports, lists, bundles and removes a region while the server runs', async ({ market }) => {
  const client = await market.client()
  const imported = await geo(market, 'import', await fileOf(village('Juniper Street')), '--name', 'Steppe')
  expect(imported).toMatchObject({ code: 0, err: expect.stringContaining('Cutting the map') })
  expect(imported.out).toMatch(/^Imported "steppe".*1 street, 0 addresses.*OpenStreetMap/s)
  expect(await streetsFound(client, 'Juniper')).toEqual(['Juniper Street'])
  expect((await geo(market, 'list')).out).toMatch(/^steppe, imported \d{4}-/)

  const file = join(market.dataDir, 'city.json')
  await geo(market, 'bundle', '48.5,66.5', file)
  const bundled = gazetteerDataSchema.parse(JSON.parse(await readFile(file, 'utf8')))
  expect(bundled.entries).toHaveLength(1)
  expect(await client.api.getGazetteer({ query: { lat: 48.5, lng: 66.5 } })).toEqual(bundled)

  expect(await geo(market, 'remove', 'steppe')).toMatchObject({ code: 0 })
  expect(await streetsFound(client, 'Juniper')).toEqual([])
  expect(await geo(market, 'remove', 'steppe')).toEqual({
    code: 1,
    out: '',
    err: 'There is no region named "steppe". `geo list` shows the names.\n',
  })
})

test.for(['SIGINT', 'SIGKILL'])('an import ended by %s leaves the old data serving', async (signal, { market }) => {
  const { dataDir } = market
  await importRegion({ dataDir, source: await fileOf(village('Juniper Street')) })
  let isDownloading = false
  const stallingSite = await downloadSite((_, response) => {
    response.write(village('Saxaul Street').subarray(0, 50))
    isDownloading = true
  })
  const importing = geo(market, 'import', `${stallingSite}/village.osm.pbf`)
  await until(() => isDownloading)
  importing.child.kill(signal)
  expect((await importing).code).not.toBe(0)
  expect(await streetsFound(await market.client(), 'Juniper')).toEqual(['Juniper Street'])

  // A killed import cannot tidy up, so the next one does.
  expect(await readdir(join(dataDir, 'geo'))).toHaveLength(signal === 'SIGKILL' ? 3 : 2)
  await importRegion({ dataDir, source: await fileOf(village('Saxaul Street')) })
  expect(await readdir(join(dataDir, 'geo'))).toHaveLength(2)
})
