import { expect } from 'vitest'
import { test } from './fixtures'
import { send } from './support'

const post = (market, path, body, language) =>
  send(market.url + path, { method: 'POST', body, headers: { 'accept-language': language } })

test.for([
  ['ru-KZ,ru;q=0.9', 'ru', 'ваш код'],
  ['de, kk;q=0.8', 'kk', 'кодыңыз'],
  ['de', 'en', 'is your'],
])('asked in %s, the SMS and the new account are in %s', async ([header, language, words], { market }) => {
  const phone = market.newPhone()
  await post(market, '/auth/code', { phone }, header)
  expect(market.outside.texts).toMatchObject([{ to: phone, text: expect.stringContaining(words) }])
  const { body } = await post(market, '/auth/verify', { phone, code: market.codeFor(phone) }, header)
  expect(body.user.language).toBe(language)
})

test.for([
  ['ru', 'Некоторые данные нужно исправить.', 'Номер введён не полностью'],
  ['kk', 'Кейбір деректерді түзету керек.', 'Телефон нөмірі толық емес'],
])('a refusal and its fields are worded in %s', async ([language, title, message], { market }) => {
  const { body } = await post(market, '/auth/code', { phone: '+7701' }, language)
  expect(body).toMatchObject({ code: 'invalid_input', title, errors: [{ field: 'phone', message }] })
})

test('one order alerts each provider in their own language, with its way of writing money', async ({ market }) => {
  for (const language of ['en', 'ru', 'kk']) {
    const provider = await market.provider()
    await provider.api.updateMe({ body: { language } })
    await market.pass()
    await provider.registerDevice(`ExponentPushToken[${language}]`)
  }
  await (await market.client()).order({ clientPrice: 20_000, description: 'Six slabs, 2 floors' })
  await market.pass()
  const heard = market.outside.pushes.map(({ to, title, body }) => `${to} ${title}, ${body}`.replace(/\s/g, ' '))
  expect(heard.sort()).toEqual([
    'ExponentPushToken[en] New order: Crane, ₸20,000 · Six slabs, 2 floors',
    'ExponentPushToken[kk] Жаңа тапсырыс: Автокран, 20 000 ₸ · Six slabs, 2 floors',
    'ExponentPushToken[ru] Новый заказ: Автокран, 20 000 ₸ · Six slabs, 2 floors',
  ])
})

test("a public page follows the app's language before the browser's", async ({ market }) => {
  const read = async (query) =>
    String((await send(`${market.url}/delete-account${query}`, { headers: { 'accept-language': 'ru' } })).body)
  expect(await read('')).toContain('Удаление аккаунта')
  expect(await read('?lang=kk')).toContain('Аккаунтты жою')
})
