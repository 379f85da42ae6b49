import type { Browser, BrowserContextOptions, Request } from '@playwright/test'

export const HOME_BUDGET = 550_000

const LANGUAGE_SCRIPT = /\/(en|ru|kk)-\w+\.js$/

export type Weight = Record<'scripts' | 'fonts' | 'data' | 'other' | 'total', number>

const KINDS: Record<string, keyof Weight> = { script: 'scripts', font: 'fonts', fetch: 'data', xhr: 'data' }

/**
 * Every byte that a first visit receives, headers included, until Home shows how many vehicles are free. Scripts that
 * the app fetches later, such as the map library, never arrive here, so Home cannot lean on them uncounted.
 */
export async function weighHome(browser: Browser, options: BrowserContextOptions, vehicles: number): Promise<Weight> {
  const context = await browser.newContext({ ...options, serviceWorkers: 'block' })
  const html = await (await context.request.get('/app/')).text()
  const isForLater = ({ pathname }: URL): boolean =>
    pathname.endsWith('.js') && !html.includes(pathname) && !LANGUAGE_SCRIPT.test(pathname)
  await context.route(isForLater, () => {})

  const weight: Weight = { scripts: 0, fonts: 0, data: 0, other: 0, total: 0 }
  const add = (kind: keyof Weight, bytes: number): void => {
    weight[kind] += bytes
    weight.total += bytes
  }
  const requests: Request[] = []
  const page = await context.newPage()
  page.on('request', (request) => isForLater(new URL(request.url())) || requests.push(request))
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => add('data', Buffer.byteLength(payload))))
  await page.goto('/app/')
  await page.getByRole('heading', { name: new RegExp(`\\b${vehicles}\\b`) }).waitFor({ timeout: 60_000 })
  for (const request of requests) {
    const { responseBodySize, responseHeadersSize } = await request.sizes()
    add(KINDS[request.resourceType()] ?? 'other', responseBodySize + responseHeadersSize)
  }
  await context.close()
  return weight
}
