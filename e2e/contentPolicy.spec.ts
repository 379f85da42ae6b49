import { once } from 'node:events'
import { createServer } from 'node:http'
import { expect, test } from './support'

test('a script that found its way into the app neither runs nor reaches another origin', async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf(await market.client())
  await phone.page.getByRole('img', { name: 'You are here' }).waitFor()
  await phone.page.evaluate(async (elsewhere) => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'document.title = "Taken"' }))
    await fetch(elsewhere, { mode: 'no-cors' }).catch(() => {})
  }, `${market.outside.url}/elsewhere`)

  await expect.poll(() => phone.errors.join()).toMatch(/script-src-elem refused inline.*connect-src refused http/s)
  await expect(phone.page).not.toHaveTitle('Taken')
  expect(market.outside.relayRequests.map(({ url }) => url)).not.toContain('/elsewhere')
  phone.errors.length = 0
})

test('the API can be tried at /docs', async ({ phoneOf }) => {
  const { page } = await phoneOf(null, { viewport: { width: 1200, height: 900 } })
  // Swagger UI draws every call before it takes a click.
  page.setDefaultTimeout(60_000)
  await page.goto('/docs')
  await page.getByText('Check that the server is up').click()
  await page.getByRole('button', { name: 'Try it out' }).click()
  await page.getByRole('button', { name: 'Execute' }).click()
  await expect(page.locator('.live-responses-table')).toContainText('"ok": true')
})

/** Answers every path with `json`, as a map service on an origin of its own would. */
async function mapService(json) {
  const paths = []
  const server = createServer((request, response) => {
    paths.push(request.url)
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end(JSON.stringify(json))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return { paths, url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close().closeAllConnections() }
}

test("the operator's map style loads, with data from a second origin", async ({ market, phoneOf }) => {
  const data = await mapService({ type: 'FeatureCollection', features: [] })
  const style = await mapService({
    version: 8,
    sources: { roads: { type: 'geojson', data: `${data.url}/roads.json` } },
    layers: [{ id: 'roads', type: 'line', source: 'roads' }],
  })
  Object.assign(market.settings, { MAP_STYLE_URL: `${style.url}/style.json`, MAP_ORIGINS: data.url })
  await market.restart()
  await phoneOf(await market.client())
  await expect.poll(() => data.paths).toContain('/roads.json')
  for (const service of [data, style]) service.stop()
})
