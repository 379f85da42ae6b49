import { existsSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { installSpringfield } from '@cargo/demo/springfield'
import { Market, TOWN } from '@cargo/server/testing'
import { test as base, expect } from '@playwright/test'
import { Phone } from './Phone'

export { expect, Phone }

export const webDir = resolve(process.env.WEB_DIR ?? 'dist/web')

const SMALL_PHONE = { width: 360, height: 740 }

/** A session of its own, so that the browser and the test do not rotate each other's tokens. */
async function signedInState(market, person, origin) {
  const tokens = await (await market.signIn(person.phone)).tokens()
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'tokens', value: JSON.stringify(tokens) }] }],
  }
}

export const test = base.extend({
  /** `test.use({ serverSettings })` gives the server these environment variables. */
  serverSettings: [{}, { option: true }],

  /** The real server, new for each test, with the sample town and the web app. */
  market: async ({ serverSettings }, use) => {
    if (!existsSync(join(webDir, 'index.html'))) {
      throw new Error(`There is no web app in ${webDir}. Run \`npm run build\`, or set WEB_DIR.`)
    }
    const market = await Market.start({ webDir, settings: serverSettings })
    // A running server would notice the town only after a while.
    await market.restart(() => installSpringfield(market.dataDir))
    await use(market)
    await market.stop()
  },

  /**
   * `phoneOf(person, options)` opens the app in a browser of that person's own; with null, signed out.
   * `path` is the first screen, `at` the position (null refuses location), `through` the address of a proxy,
   * and the rest goes to the browser context.
   */
  phoneOf: async ({ browser, market }, use) => {
    const phones: Phone[] = []
    await use(async (person, { path = '', at = TOWN, through, textScale, ...options } = {}) => {
      const origin = through ?? market.url
      const context = await browser.newContext({
        baseURL: origin,
        viewport: SMALL_PHONE,
        locale: 'en-US',
        ...(at && { permissions: ['geolocation'], geolocation: { latitude: at.lat, longitude: at.lng } }),
        storageState: person ? await signedInState(market, person, origin) : undefined,
        ...options,
      })
      const phone = await Phone.on(context)
      phones.push(phone)
      if (textScale) await phone.setTextScale(textScale)
      if (through) phone.expectPoorSignal()
      await phone.open(path)
      return phone
    })
    const errors = phones.flatMap((phone) => phone.errors)
    await Promise.all(phones.map((phone) => phone.close()))
    expect(errors, 'console errors').toEqual([])
  },
})
