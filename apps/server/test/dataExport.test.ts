import { expect } from 'vitest'
import { test } from './fixtures'

test("the export holds a user's own data, and nothing that the other side wrote in private", async ({ market }) => {
  const { client, provider, order, offer } = await market.job()
  await provider.say(order, 'Mine')
  await client.say(order, 'Theirs')
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  await client.api.createReport({ body: { subject: 'user', subjectId: provider.id, reason: 'In confidence' } })
  await provider.api.blockUser({ body: { userId: client.id } })

  const data = await provider.api.exportData()

  expect(data).toMatchObject({
    user: { phone: provider.phone },
    providerProfile: { plate: provider.profile.plate },
    orders: [{ id: order.id, agreedTotal: 20_000 }],
    offers: [{ id: offer.id }],
    messages: [{ text: 'Mine' }],
    blocks: [{ userId: client.id }],
    reports: [],
  })
  expect(data.files.map(({ url }) => url).sort()).toEqual(provider.documents.map(({ fileUrl }) => fileUrl).sort())
  expect((await client.api.exportData()).reports).toMatchObject([{ reason: 'In confidence' }])
})
