import { existsSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createApi, memoryTokenStore } from '@cargo/client'
import { DAY, distanceKm, toIso, VEHICLE_KINDS } from '@cargo/domain'
import { Market, until as poll } from '@cargo/server/testing'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { startDemo } from '../src'
import { SPRINGFIELD_CENTRE as pickup, springfieldAddresses } from '../src/springfield'

/** The town shares this process, so asking often would slow what is awaited. */
const until = (probe, what) => poll(probe, what, { everyMs: 100, withinMs: 90_000 })

const connect = (baseUrl, tokens = null) => createApi({ baseUrl, tokens: memoryTokenStore(tokens) })

test('a normal server has no demo sign-in and no simulated position', async () => {
  const market = await Market.start()
  await expect(market.anonymous.demoSignIn({ body: { role: 'moderator' } })).rejects.toMatchObject({ status: 404 })
  expect((await market.anonymous.getConfig()).demo).toBeNull()
  await market.stop()
})

describe('the demo', { timeout: 180_000 }, () => {
  const operatorsFolder = join(tmpdir(), `cargo-operator-${process.pid}`)
  const texts = []
  const faults = []
  let operator
  let demo

  beforeAll(async () => {
    operator = await Market.start()
    demo = await startDemo({
      // The stand-ins of another server play the operator's relay and push service.
      environment: { ...operator.settings, PORT: '0', DATA_DIR: operatorsFolder, DATABASE_URL: 'not to be read' },
      pace: 20,
      onText: (sms) => texts.push(sms),
      onFault: (error) => faults.push(error),
    })
  })

  afterAll(async () => {
    await demo.stop()
    await operator.stop()
    expect(faults).toEqual([])
    expect(existsSync(demo.dataDir)).toBe(false)
    expect(existsSync(operatorsFolder)).toBe(false)
    expect([...operator.outside.texts, ...operator.outside.pushes]).toEqual([])
  })

  async function signIn(role) {
    const { user, ...tokens } = await connect(demo.url).demoSignIn({ body: { role } })
    return Object.assign(connect(demo.url, tokens), { user })
  }

  async function cancelAll(api) {
    for (const { id } of (await api.listOrders({ query: { state: 'active' } })).items)
      await api.cancelOrder({ params: { id } })
  }

  async function post(client, fields = {}) {
    const dropoff = springfieldAddresses().find((place) => distanceKm(place, pickup) > 2)
    const body = { vehicleKind: 'van', pickup, dropoff, description: 'A sofa and ten boxes', pricingMode: 'trip' }
    const { id } = await client.createOrder({ body: { ...body, ...fields } })
    const params = { id }
    const offers = (count = 1) =>
      until(async () => {
        const { items } = await client.listOffers({ params, query: { status: 'pending' } })
        return items.length >= count && items
      })
    const reaches = (status) => until(async () => (await client.getOrder({ params })).status === status, status)
    return { params, offers, reaches }
  }

  test('opens with vehicles of every kind, and a past for the client and the provider', async () => {
    const client = await signIn('client')
    const { items: markers } = await client.getNearby({ query: pickup })
    expect(new Set(markers.map(({ vehicleKind }) => vehicleKind))).toEqual(new Set(VEHICLE_KINDS))
    expect(markers.filter(({ ratingCount }) => ratingCount > 0).length).toBeGreaterThan(20)
    expect((await client.listOrders()).items.map(({ status }) => status)).toEqual([
      'assigned',
      ...Array(3).fill('completed'),
    ])
    expect((await client.listPlaces()).items).toMatchObject([{ label: 'Warehouse' }])
    expect((await client.listFavourites()).items).toMatchObject([{ name: 'Demo Van 1' }])
    const sourceFor = async (vehicleKind) =>
      (await client.getPriceGuide({ query: { ...pickup, vehicleKind } })).guide.source
    expect(await Promise.all(['van', 'towTruck', 'crane'].map(sourceFor))).toEqual(['orders', 'orders', 'rates'])
    const provider = await signIn('provider')
    expect((await provider.getEarnings()).weeks.length).toBeGreaterThan(4)
    expect((await provider.listOrders({ query: { state: 'active' } })).items).toMatchObject([{ isBooking: true }])
  })

  test('the moderator finds a month of figures, unfilled demand, a call for help, an overdue job and a report', async () => {
    const moderator = await signIn('moderator')
    const { steps } = await until(async () => {
      const figures = await moderator.getMarketFigures()
      return figures.total.unfilled > 0 && figures
    })
    expect(steps.filter(({ posted, texts }) => posted > 0 && texts > 0).length).toBeGreaterThan(27)
    expect((await moderator.listUnmetDemand()).items.length).toBeGreaterThan(1)
    const [calling, overdue] = (await moderator.listJobs()).items
    expect([calling.provider.name, overdue.provider.name]).toEqual(['Demo Stuck Driver', 'Demo Overdue Driver'])
    expect(await moderator.getQueueCounts()).toMatchObject({ urgentJobs: 2, reports: 1 })
  })

  test('the ready-made booking can be changed within reason, and the past hire disputed', async () => {
    const client = await signIn('client')
    const [booking, hire] = (await client.listOrders()).items
    async function answerTo(change) {
      await client.proposeAmendment({ params: booking, body: { ...change, reason: 'New plans' } })
      await until(async () => !(await client.getOrder({ params: booking })).amendmentFrom)
      return (await client.listAmendments({ params: booking })).items.at(-1).status
    }
    expect(await answerTo({ price: 1 })).toBe('refused')
    expect(await answerTo({ scheduledAt: toIso(Date.now() + 20 * DAY) })).toBe('accepted')

    expect(hire).toMatchObject({ shiftsToConfirm: 1, bill: { overtimeMinutes: 90 } })
    await client.disputeShift({ params: { id: hire.id, day: 3 }, body: { revision: 1, reason: 'You left earlier' } })
    await until(async () => (await client.listShifts({ params: hire })).items[2].status === 'submitted')
    expect((await client.listShifts({ params: hire })).items[2].workedMinutes).toBe(420)
  })

  test('a move gets offers, a question, answers to counter-offers, and a driver who proves each step', async () => {
    const client = await signIn('client')
    await client.registerDevice({ body: { pushToken: 'ExponentPushToken[visitor]' } })
    // A booking, so that the providers who are busy now bid too.
    const extras = {
      stops: [pickup],
      details: { loaders: 2 },
      wantsCode: true,
      scheduledAt: toIso(Date.now() + 12 * DAY),
    }
    const { params, offers, reaches } = await post(client, { ...extras, pricingMode: 'shift', shiftCount: 2 })
    const from = (name, fits = () => true) =>
      until(async () => (await offers()).find((offer) => offer.provider.name === name && fits(offer)), name)
    const first = await from('Demo Van 3')
    expect(first).toMatchObject({
      etaSource: 'road',
      includes: ['fuel', 'loaders'],
      provider: { priceKept: { answers: 2, yes: 1 } },
    })
    expect(await client.getOfferVehicle({ params: first })).toMatchObject({ limits: { loaders: 3 } })
    await until(async () => (await client.getOrder({ params })).unansweredCount === 1)
    await client.counterOffer({ params: first, body: { price: 1 } })
    await from('Demo Van 3', ({ counter }) => counter?.declined)
    await client.counterOffer({ params: first, body: { price: first.price - 1 } })
    await client.acceptOffer({ params: await from('Demo Van 3', ({ isCounterPrice }) => isCounterPrice) })

    const say = (text) => client.sendMessage({ params, body: { text } })
    const hears = (words) =>
      until(async () => (await client.listMessages({ params })).items.some(({ text }) => text.includes(words)), words)
    await say('How do I pay?')
    await hears('as agreed')
    await client.refuseAmendment({
      params: await until(async () => (await client.listAmendments({ params })).items[0]),
    })
    await hears('write the hand-over code')
    const { handoverCode } = await client.getOrder({ params })
    await say(handoverCode === '0000' ? '1111' : '0000')
    await hears('did not work')
    await say(`It is ${[...handoverCode].join(' ')}, thanks`)
    await reaches('completed')
    const proof = (await client.listProof({ params })).items
    expect(proof.map(({ type }) => type)).toEqual(['arrived', 'loading', 'handover', 'code'])
    expect(proof[0].distanceKm).toBeLessThan(0.3)
    expect(await client.getOrder({ params })).toMatchObject({ agreedPrice: first.price - 1, shiftsToConfirm: 2 })
    await until(async () => (await client.getOrder({ params })).clientRating.ratingCount === 4)
  })

  test('a booking is carried out at once, even after an edit', async () => {
    const client = await signIn('client')
    const booking = { vehicleKind: 'crane', dropoff: null, scheduledAt: toIso(Date.now() + 3 * DAY) }
    const { params, offers, reaches } = await post(client, booking)
    await offers()
    await client.editOrder({ params, body: { description: 'Lift a steel beam instead' } })
    await client.acceptOffer({ params: { id: (await offers())[0].id } })
    await reaches('completed')
  })

  test('a driver whose job is cancelled bids again', async () => {
    const client = await signIn('client')
    const first = await post(client, { vehicleKind: 'towTruck', scheduledAt: toIso(Date.now() + 9 * DAY) })
    const [offer] = await first.offers()
    await client.acceptOffer({ params: { id: offer.id } })
    await client.cancelOrder({ params: first.params })
    const second = await post(client, { vehicleKind: 'towTruck', scheduledAt: toIso(Date.now() + 9 * DAY) })
    await until(async () => (await second.offers()).some(({ providerId }) => providerId === offer.providerId))
    await client.cancelOrder({ params: second.params })
  })

  test("a visitor's offer wins over cheaper ones, the second is countered, and clients play their part", async () => {
    const provider = await signIn('provider')
    await provider.setOnline({ body: { online: true } })
    async function bidOn(fits) {
      const order = await until(async () => (await provider.getFeed()).items.find(fits))
      await provider.makeOffer({ params: order, body: { price: 900_000 } })
      return order
    }
    const wins = (params) => until(async () => (await provider.getOrder({ params })).status === 'assigned')

    const asked = await until(async () => (await provider.getFeed()).items.find(({ wantsCode }) => wantsCode))
    const { id } = await provider.askQuestion({ params: asked, body: { text: 'When can I come?' } })
    const answer = async () =>
      (await provider.listQuestions({ params: asked })).items.find((question) => question.id === id).answer
    expect(await until(answer)).toContain('At the time')

    const params = await bidOn(({ wantsCode }) => wantsCode)
    await wins(params)
    await provider.proposeAmendment({ params, body: { price: 950_000, reason: 'A long wait' } })
    await until(async () => (await provider.getOrder({ params })).agreedPrice === 950_000)
    for (const status of ['enRoute', 'loading', 'inTransit']) await provider.setStatus({ params, body: { status } })
    for (const index of params.stops.keys()) await provider.finishStop({ params: { id: params.id, number: index + 1 } })
    const toldCode = async () =>
      /code is (\d+)/.exec((await provider.listMessages({ params })).items.map(({ text }) => text).join())?.[1]
    await provider.setStatus({ params, body: { status: 'completed', code: await until(toldCode) } })
    expect(await until(async () => (await provider.getOrder({ params })).review)).toMatchObject({ paidAsAgreed: true })

    const second = await bidOn(({ shiftCount }) => shiftCount)
    const [offer] = await until(async () => {
      const { items } = await provider.listOffers({ params: second })
      return items[0].counter && items
    })
    expect(offer.counter.price).toBeLessThan(900_000)
    await provider.declineCounter({ params: offer })
    await wins(second)
    await provider.setStatus({ params: second, body: { status: 'enRoute' } })
    const { acceptedAt } = await provider.getOrder({ params: second })
    await provider.saveShift({
      params: { id: second.id, day: 1 },
      body: { startedAt: acceptedAt, breaks: [], endedAt: acceptedAt },
    })
    await until(async () => (await provider.listShifts({ params: second })).items[0].status === 'confirmed')
  })

  test('applicants bring pictures and a PDF, and others follow them', async () => {
    const moderator = await signIn('moderator')
    const fullQueue = () =>
      until(async () => {
        const { items } = await moderator.listApplications()
        return items.length === 4 && items
      })
    const [first, second] = await fullQueue()
    expect(first.documents.map(({ contentType }) => contentType).sort()).toEqual([
      'application/pdf',
      ...Array(3).fill('image/jpeg'),
    ])
    await moderator.approveProvider({ params: { userId: first.userId } })
    await moderator.rejectProvider({ params: { userId: second.userId }, body: { reason: 'Unreadable' } })
    expect((await fullQueue()).at(-1).name).toBe('Demo Applicant 6')
  })

  test('one tap works from several browsers, and after the account was changed or deleted', async () => {
    const sessions = await Promise.all([signIn('provider'), signIn('provider'), signIn('provider')])
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1)
    const [provider] = sessions
    await cancelAll(provider)
    await provider.saveProfile({ body: { ...(await provider.getProfile()), plate: 'NEW 1' } })
    await (await signIn('moderator')).rejectProvider({ params: { userId: provider.user.id }, body: { reason: 'No' } })
    expect(await (await signIn('provider')).getProfile()).toMatchObject({ status: 'approved', plate: 'NEW 1' })

    for (const role of ['client', 'provider', 'moderator']) {
      const before = await signIn(role)
      await cancelAll(before)
      await before.deleteMe()
      const { user } = await signIn(role)
      expect(user).toMatchObject({ name: before.user.name, activeRole: role })
      expect(user.id).not.toBe(before.user.id)
    }
    expect((await (await signIn('provider')).getProfile()).status).toBe('approved')
  })

  test('one tap works after a suspension', async () => {
    const [client, provider, moderator] = await Promise.all(['client', 'provider', 'moderator'].map(signIn))
    const { params } = await post(client)
    const { id } = await provider.createReport({ body: { subject: 'order', subjectId: params.id, reason: 'Spam' } })
    await moderator.resolveReport({ params: { id }, body: { suspend: true } })
    await expect(client.getMe()).rejects.toMatchObject({ status: 401 })
    expect((await signIn('client')).user.id).toBe(client.user.id)
  })

  test('the town carries on when its back office is suspended', async () => {
    const moderator = await signIn('moderator')
    await (await signIn('provider')).deleteMe()
    const { people } = await moderator.searchMarket({ body: { text: 'Back Office' } })
    await moderator.suspendUser({ params: { userId: people[0].id }, body: { ground: 'other' } })
    const [, provider] = await Promise.all(['client', 'provider', 'moderator'].map(signIn))
    expect((await provider.getProfile()).status).toBe('approved')

    const waiting = async () => (await moderator.listApplications()).items
    await until(async () => (await waiting()).length === 4, 'a full queue')
    const [{ userId }] = await waiting()
    await moderator.approveProvider({ params: { userId } })
    await until(async () => (await waiting()).length === 4, 'the next applicant')
  })

  test('one tap works after five wrong codes for its number', async () => {
    const { phone } = (await signIn('client')).user
    const api = connect(demo.url)
    await api.requestCode({ body: { phone } })
    const code = texts.pop().text.startsWith('000000') ? '000001' : '000000'
    for (let tries = 0; tries < 5; tries++) await api.verifyCode({ body: { phone, code } }).catch(() => {})
    await expect(api.requestCode({ body: { phone } })).rejects.toMatchObject({ code: 'too_many_tries' })
    expect((await signIn('client')).user.phone).toBe(phone)
  })

  test("any number signs in, and only visitors' codes are shown", async () => {
    const api = connect(demo.url)
    for (const typed of ['8 701 234-56-78', '+45 20 12 34 56']) {
      const { phone } = await api.requestCode({ body: { phone: typed } })
      const { user } = await api.verifyCode({ body: { phone, code: texts.at(-1).text.slice(0, 6) } })
      expect(user.name).toBe('')
    }
    expect(texts.map(({ to }) => to)).toEqual(['+77012345678', '+4520123456'])
  })
})
