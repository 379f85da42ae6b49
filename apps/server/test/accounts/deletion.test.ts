import { CLOSE_UNAUTHORIZED, DAY, HOUR } from '@cargo/domain'
import { expect } from 'vitest'
import { idsOf, outcome, test } from '../fixtures'
import { DROPOFF, PDF, until } from '../support'
import { remaining } from '../support/traces'

const fileId = (url) => url.split('/').at(-1)

test('deletion waits for open orders and held jobs', async ({ market }) => {
  const [client, provider] = [await market.client(), await market.provider()]
  const order = await client.order({ scheduledAt: market.in(DAY) })
  expect(await outcome(client.api.deleteMe())).toBe('has_active_order')
  await client.accept(await provider.offer(order))
  expect(await outcome(provider.api.deleteMe())).toBe('has_active_order')
  await client.cancel(order)
  expect([await outcome(client.api.deleteMe()), await outcome(provider.api.deleteMe())]).toEqual(['ok', 'ok'])
})

test('a deleted provider is gone at once, and the number starts an empty account', async ({ market }) => {
  const [client, provider, applicant] = [await market.client(), await market.provider(), await market.pendingProvider()]
  const booking = await client.order({ scheduledAt: market.in(DAY) })
  const offer = await provider.offer(booking)
  const tablet = await market.signIn(provider.phone)
  const socket = await tablet.connect()
  await provider.api.deleteMe()
  await applicant.api.deleteMe()

  expect(await until(() => socket.closeCode)).toBe(CLOSE_UNAUTHORIZED)
  expect(await outcome(tablet.api.getMe())).toBe('not_signed_in')
  expect(await client.nearby()).toEqual([])
  expect(await outcome(client.accept(offer))).not.toBe('ok')
  expect(JSON.stringify(await client.offers(booking))).not.toMatch(/pending|Test Provider/)
  const moderator = await market.moderator()
  expect((await moderator.api.listApplications()).items).toEqual([])
  expect(await outcome(moderator.api.download(applicant.documents[0].fileUrl))).toBe('not_found')

  const again = await market.signIn(provider.phone)
  await market.pass(HOUR)
  expect(again.id).not.toBe(provider.id)
  expect(await again.api.getMe()).toMatchObject({ name: '', roles: [] })
  expect(await outcome(again.api.getProfile())).toBe('not_found')
})

test("erasure leaves nothing of a client, and the provider's history stands", async ({ market }) => {
  const client = await market.client({ name: 'Erased-name' })
  const provider = await market.provider()
  // Pushes that are still waiting quote the client too.
  market.outside.answerPush = () => 503
  await provider.registerDevice()
  const pushToken = await client.registerDevice('ExponentPushToken[Erased-device]')
  const uploads = [await client.upload(), await client.upload(), await client.upload()]
  await client.upload(Buffer.concat([PDF, Buffer.from('Erased-pdf')]))
  await client.api.updateMe({ body: { city: 'Erased-city', photoUrl: uploads[0] } })
  const fields = {
    pickup: { address: 'Erased-pickup', lat: 51.123457, lng: 71.434567 },
    dropoff: { address: 'Erased-dropoff', lat: 51.134568, lng: 71.445678 },
    description: 'Erased-description',
  }
  await client.cancel(await client.order({ ...fields, photoUrls: [uploads[1]] }), 'Erased-open-reason')
  await client.cancel((await market.job({ client, provider, ...fields })).order, 'Erased-job-reason')
  const { order } = await market.job({ client, provider, ...fields, photoUrls: [uploads[2]] })
  await client.say(order, 'Erased-message', 'Erased-key')
  await provider.say(order, 'Kept message')
  await provider.advance(order, 'enRoute', 'loading')
  await client.api.askForHelp({ params: order, body: { reason: 'Erased-help' } })
  await provider.advance(order, 'inTransit', 'completed')
  await client.api.saveReview({ params: order, body: { stars: 3, text: 'Erased-review' } })
  const words = 'name city pdf pickup dropoff description open-reason job-reason message key help review'.split(' ')
  const traces = [...words.map((word) => `Erased-${word}`), client.phone.slice(2), pushToken, ...uploads.map(fileId)]
  traces.push(51.123457, 71.434567, 51.134568, 71.445678)
  expect(await remaining(market, traces)).toEqual(traces)

  await client.api.deleteMe()
  const providerView = () =>
    Promise.all([provider.api.listOrders(), provider.api.listMessages({ params: order }), provider.api.getEarnings()])
  const atOnce = JSON.stringify(await providerView())
  expect(traces.filter((trace) => atOnce.includes(trace))).toEqual([])
  expect(await outcome(provider.api.download(uploads[2]))).toBe('not_found')
  expect(await outcome(provider.say(order, 'Are you there?'))).toBe('chat_closed')

  await market.pass(23 * HOUR)
  expect(await remaining(market, traces)).toEqual([])
  expect(await providerView()).toMatchObject([
    { items: [{ status: 'completed', client: { name: 'Deleted user', phone: null } }, { status: 'cancelled' }] },
    { items: [{ text: 'Kept message' }] },
    { weeks: [{ total: 20_000 }] },
  ])
  expect(await provider.api.getProfile()).toMatchObject({ ratingAvg: 3, ratingCount: 1 })
})

test('erasure leaves nothing of a provider, even if the server stops first', async ({ market }) => {
  const at = { lat: 51.124681, lng: 71.435792 }
  const provider = await market.provider({ name: 'Erased-name', plate: '777 ERS 01', at })
  const client = await market.client()
  market.outside.answerPush = () => 503
  await client.registerDevice()
  await provider.cancel((await market.job({ client, provider })).order, 'Erased-reason')
  const { order } = await market.job({ client, provider })
  await provider.say(order, 'Erased-message')
  await provider.advance(order, 'enRoute', 'loading', 'completed')
  await provider.ping({ lat: 51.124792, lng: 71.435803 })
  await market.pass()
  const traces = ['Erased-name', 'Erased-reason', 'Erased-message', '777 ERS 01', provider.phone.slice(2)]
  traces.push(at.lat, at.lng, 51.124792, 71.435803, ...provider.documents.map(({ fileUrl }) => fileId(fileUrl)))
  expect(await remaining(market, traces)).toEqual(traces)

  await provider.api.deleteMe()
  await market.restart(() => market.moveClock(23 * HOUR))
  await market.pass()
  expect(await remaining(market, traces)).toEqual([])
  expect(await client.read(order)).toMatchObject({
    status: 'completed',
    description: order.description,
    agreedPrice: 20_000,
    provider: { name: 'Deleted user', phone: null, plate: '' },
  })
  expect(await outcome(client.api.saveReview({ params: order, body: { stars: 5 } }))).toBe('ok')
})

test.for(['client', 'provider'])('what the %s added to a deal is exported, then erased', async (side, { market }) => {
  const [client, provider] = [await market.client(), await market.provider({ vehicleKind: 'towTruck' })]
  market.outside.answerPush = () => 503
  await Promise.all([client.registerDevice(), provider.registerDevice()])
  const order = await client.order({
    vehicleKind: 'towTruck',
    pricingMode: 'shift',
    shiftCount: 1,
    dropoff: DROPOFF,
    details: { towedModel: 'client-model' },
    stops: [
      {
        ...DROPOFF,
        address: 'client-stop',
        contactName: 'client-contact',
        contactPhone: '5550001234',
        note: 'client-note',
      },
    ],
  })
  const question = await provider.api.askQuestion({ params: order, body: { text: 'provider-question' } })
  await client.api.answerQuestion({ params: question, body: { text: 'client-answer' } })
  await client.accept(await provider.offer(order))
  await client.api.savePlace({ body: { ...DROPOFF, label: 'client-place' } })
  await client.api.addFavourite({ body: { providerId: provider.id } })
  for (const [name, { api }] of Object.entries({ client, provider })) {
    await api.withdrawAmendment({
      params: await api.proposeAmendment({ params: order, body: { price: 5, reason: `${name}-reason` } }),
    })
  }
  await provider.advance(order, 'enRoute', 'loading')
  const photoUrl = await provider.upload()
  await provider.api.addProof({ params: order, body: { type: 'loading', photoUrl } })
  const params = { id: order.id, day: 1 }
  await provider.api.saveShift({ params, body: { startedAt: market.in(0), breaks: [], endedAt: market.in(1000) } })
  await client.api.disputeShift({ params, body: { revision: 1, reason: 'client-dispute' } })
  await provider.advance(order, 'inTransit')
  await provider.api.finishStop({ params: { id: order.id, number: 1 } })
  await provider.advance(order, 'completed')
  const words = side === 'client' ? 'model stop contact note answer place reason dispute' : 'question reason'
  const traces = [...words.split(' ').map((word) => `${side}-${word}`), fileId(photoUrl)]
  const [leaver, other] = side === 'client' ? [client, provider] : [provider, client]
  const exportedBy = async ({ api }) => {
    const exported = JSON.stringify({ ...(await api.exportData()), files: [] })
    return traces.filter((trace) => exported.includes(trace))
  }
  expect(await exportedBy(leaver)).toEqual(traces)

  await leaver.api.deleteMe()
  expect(await exportedBy(other)).toEqual([])
  await market.pass(HOUR)
  expect(await remaining(market, traces)).toEqual([])
  expect(await market.db.selectFrom('favourites').selectAll().execute()).toEqual([])
})

test('the audit log keeps what moderators did, and nothing of the person whom they did it to', async ({ market }) => {
  const moderator = await market.moderator()
  const applicant = await market.pendingProvider({ name: 'Erasedname', plate: '777 ERS 01' })
  const params = { userId: applicant.id }
  const findsApplicant = async (text) =>
    JSON.stringify(await moderator.api.searchMarket({ body: { text } })).includes(applicant.id)
  const queries = ['Erasedname', '777 ERS 01', applicant.phone]
  expect(await Promise.all(queries.map(findsApplicant))).toEqual([true, true, true])
  await moderator.api.getPersonDossier({ params })
  await moderator.api.download(applicant.documents[0].fileUrl)
  await moderator.api.rejectProvider({ params, body: { reason: 'Erased-reason' } })
  const entries = async () => (await moderator.api.listAuditLog({ query: params })).items
  const before = await entries()
  const keys = await market.db.selectFrom('searchKeys').select('key').where('userId', '=', applicant.id).execute()
  const traces = ['Erasedname', '777 ERS 01', 'Erased-reason', applicant.phone.slice(2)]
  traces.push(fileId(applicant.documents[0].fileUrl), ...keys.map(({ key }) => key).filter((key) => key.length > 7))
  expect(await remaining(market, traces)).toEqual(traces)

  await applicant.api.deleteMe()
  await market.pass(HOUR)
  expect(await remaining(market, traces)).toEqual([])
  expect(await Promise.all(queries.map(findsApplicant))).toEqual([false, false, false])
  expect(before.length).toBeGreaterThanOrEqual(3)
  expect(idsOf(await entries())).toEqual(expect.arrayContaining(idsOf(before)))
})
