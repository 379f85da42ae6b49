import { AxeBuilder } from '@axe-core/playwright'
import { LANGUAGES } from '@cargo/domain'
import { DROPOFF, orderForm, TOWN } from '@cargo/server/testing'
import { createInstance } from 'i18next'
import { require as requireTs } from 'tsx/cjs/api'
import { expect, test } from '.'
import { layoutFaults } from './layoutFaults'

export const LONG_NAME = 'Northern Heavy Lifting and Long-Distance Haulage Partnership No. 12'
/** A tracking link is no word, and may break anywhere. */
const USERS_TEXT = [LONG_NAME, TOWN.address, DROPOFF.address, orderForm().description, '/share/']

// The app is a CommonJS package that imports ES modules, which Playwright's loader cannot follow.
const textOf = (language) => requireTs(`../../apps/mobile/src/shell/text/${language}.ts`, import.meta.url)[language]

const i18n = createInstance({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: textOf(language) }])),
  initAsync: false,
  interpolation: { escapeValue: false },
})
void i18n.init()

/** Scrolls the topmost long list by most of its height. False at its end. */
function scrollOn() {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body
  const list = [...root.querySelectorAll('div')].findLast(
    (div) => /auto|scroll/.test(getComputedStyle(div).overflowY) && div.scrollHeight > div.clientHeight + 40,
  )
  if (!list || list.scrollTop + list.clientHeight > list.scrollHeight - 40) return false
  list.scrollTop += list.clientHeight - 20
  return true
}

/** The means to walk the app in one language, theme and text size, checking and picturing each screen. */
export function tourOf(phoneOf, { language, colorScheme, width, textScale = 1, axe }) {
  const t = i18n.getFixedT(language)
  const viewport = { width, height: width * 2 }

  async function inspect(phone, screen, ready) {
    await expect(ready.first()).toBeVisible()
    if (axe) {
      // Otherwise axe opens a second page for each run, to reach frames of other origins, and describes every pass.
      const builder = new AxeBuilder({ page: phone.page }).setLegacyMode().options({ resultTypes: ['violations'] })
      const { violations } = await builder.analyze()
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`))
      expect.soft(serious, screen).toEqual([])
    }
    // A sheet may still be sliding.
    await expect
      .configure({ soft: true })
      .poll(() => phone.page.evaluate(layoutFaults, USERS_TEXT), { message: screen, timeout: 3000 })
      .toEqual([])
    // The pictures are for people to look at.
    if (process.env.CI) return
    let part = 0
    do await phone.page.screenshot({ path: test.info().outputPath(`${screen}-${++part}.png`) })
    while (process.env.WHOLE_SCREENS && part < 5 && (await phone.page.evaluate(scrollOn)))
  }

  return {
    t,
    inspect,
    /** Matches the text whatever fills its placeholders. */
    like: (key) => new RegExp(`^${i18n.getResource(language, 'translation', key).replace(/{{.*?}}/g, '.+')}`),
    phoneFor: (person, options) => phoneOf(person, { locale: language, colorScheme, viewport, textScale, ...options }),
    async visit(phone, screens) {
      for (const [screen, [path, ready]] of Object.entries(screens)) {
        await phone.open(path)
        await inspect(phone, screen, ready)
      }
    },
  }
}
