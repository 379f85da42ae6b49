import { expect } from 'vitest'
import { test } from '../fixtures'

test.for([
  ['ru-KZ', 'Астана', 'Астана, Казахстан'],
  ['en', 'Astana', 'Astana, Kazakhstan'],
  ['*', 'Astana', 'Astana, Kazakhstan'],
])('asked in %s, every call names the town %s', async ([language, city, formatted], { market }) => {
  const client = await market.client()
  const get = async (path) => (await client.send('GET', path, undefined, { 'accept-language': language })).body
  expect((await get('/geo/suggest?text=Astana')).items[0]).toMatchObject({ formatted })
  expect(await get('/geo/reverse?lat=51.12&lng=71.43')).toMatchObject({ formatted })
  expect(await get('/geo/locality?lat=51.12&lng=71.43')).toMatchObject({ city })
})

test("a provider's region is named in their account's language", async ({ market }) => {
  const { api } = await market.provider()
  await api.updateMe({ body: { language: 'ru' } })
  expect(await api.getProfile()).toMatchObject({ regionCity: 'Астана' })
})
