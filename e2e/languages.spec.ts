import { expect, test } from './support'

const languageOf = async (person) => (await person.api.getMe()).language

test("the phone's language comes first, and a choice on Sign-in lasts and words the SMS", async ({
  market,
  phoneOf,
}) => {
  const phone = await phoneOf(null, { locale: 'ru-KZ' })
  await expect(phone.button('Получить код')).toBeVisible()
  await phone.radio('Қазақша').click()
  await expect(phone.button('Код алу')).toBeVisible()
  await phone.page.reload()
  await phone.field('Телефон нөмірі').fill('8 701 234 5678')
  await expect(phone.page.locator('html')).toHaveAttribute('lang', 'kk')
  await phone.button('Код алу').click()
  await expect(phone.text('+7 701 234 56 78 нөміріне')).toBeVisible()
  expect(market.outside.texts.at(-1).text).toContain('кодыңыз')
  await phone.field('Код').fill(market.codeFor('+77012345678') === '000000' ? '111111' : '000000')
  await expect(phone.text('Код қате')).toBeVisible()
})

test('a choice made in Profile without signal shows at once, and reaches the account later', async ({
  market,
  phoneOf,
}) => {
  const client = await market.client()
  const phone = await phoneOf(client, { path: 'profile' })
  await phone.radio('Русский').waitFor()
  await phone.goOffline()
  await phone.radio('Русский').click()
  await expect(phone.tab('Заказы')).toBeVisible()
  expect(await languageOf(client)).toBe('en')
  await phone.goOnline()
  await expect.poll(() => languageOf(client)).toBe('ru')
})

test('a reader downloads no other language', async ({ phoneOf }) => {
  const phone = await phoneOf(null, { locale: 'ru-KZ' })
  const catalogues = () =>
    phone.page.evaluate(() =>
      performance.getEntriesByType('resource').flatMap(({ name }) => name.match(/\/(en|ru|kk)-\w+\.js$/)?.[1] ?? []),
    )
  await phone.radio('English').waitFor()
  expect(await catalogues()).toEqual(['ru'])
  await phone.radio('English').click()
  await expect.poll(catalogues).toEqual(['ru', 'en'])
})

test('text that is lost on the way is asked for again', async ({ phoneOf }) => {
  const phone = await phoneOf(null)
  await phone.button('Get code').waitFor()
  phone.expectPoorSignal()
  let requests = 0
  await phone.context.route(/\/en-\w+\.js$/, (route) => (++requests > 2 ? route.continue() : route.abort()))
  await phone.page.reload()
  await expect(phone.button('Get code')).toBeVisible()
  expect(requests).toBe(3)
})

test('Kazakh money and dates are right in a browser that has no data for them', async ({ market, phoneOf }) => {
  const client = await market.client()
  await client.order({ clientPrice: 25_000 })
  const phone = await phoneOf(client, { locale: 'kk-KZ', path: 'orders' })
  await expect(phone.text('25 000 ₸')).toBeVisible()
  await expect(phone.text(/^\d{4} ж\. \p{Script=Cyrillic}+$/u)).toBeVisible()
})

test("text follows the browser's font size", async ({ phoneOf }) => {
  const phone = await phoneOf(null, { textScale: 2 })
  await expect(phone.text('Trucks and machines')).toHaveCSS('font-size', '32px')
})
