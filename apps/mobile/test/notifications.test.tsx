/** @withServer */
import { AndroidImportance, tray } from 'expo-notifications'
import { Platform } from 'react-native'
import { getUser, realtime, signOut } from '../src/session'
import { control, market, moveApp, openApp, press, requestsTo, see, toastTitles, until } from './support/app'

const pushTo = (token, type) =>
  until(() => market.outside.pushes.find(({ to, data }) => to === token && data.type === type), `a ${type} push`)

async function openAndRegister(person) {
  const registered = async () => JSON.stringify(await market.db.selectFrom('sessions').selectAll().execute())
  await openApp(person)
  await until(async () => realtime.connected && (await registered()).includes(tray.token))
}

/** Resolves once the app has had the socket's copy of the next notification. */
const nextEvent = () =>
  new Promise((resolve) => {
    const stop = realtime.onUserEvent(({ name, data }) => name === 'notification' && resolve(data, stop()))
  })

test('a new order that arrives by socket and by push shows once, on a channel that exists', async () => {
  await openAndRegister(await market.provider({ vehicleKind: 'loader' }))
  const event = nextEvent()
  await (await market.client()).order({ vehicleKind: 'loader' })
  const [push] = await Promise.all([pushTo(tray.token, 'newOrder'), event])

  expect(await tray.deliver(push)).toMatchObject({ shouldPlaySound: true })
  expect(toastTitles()).toEqual(['New order: Loader'])
  expect(tray.shown).toEqual([])
  expect(push.channelId).toBe('orders')
  expect(tray.channels).toMatchObject(
    Platform.select({ ios: {}, android: { orders: { importance: AndroidImportance.HIGH }, default: {} } }),
  )
})

test('a message shows no toast while its chat is open, or while the app is behind another', async () => {
  const { client, provider, order } = await market.job()
  await openAndRegister(client)
  const say = (text) => Promise.all([nextEvent(), provider.say(order, text)])

  moveApp('background')
  await say('Setting off')
  expect(toastTitles()).toEqual([])

  moveApp('active')
  await say('At the gate')
  expect(toastTitles()).toEqual([provider.name])

  tray.tap(await pushTo(tray.token, 'message'))
  await see('At the gate')
  await say('Which floor?')
  expect(toastTitles()).toEqual([provider.name])
})

test('a new order shows no toast over a job that is under way', async () => {
  const { client, provider, order } = await market.job({ vehicleKind: 'towTruck' })
  const token = await provider.registerDevice()
  await provider.advance(order, 'enRoute')
  await client.say(order, 'Hello')
  const { data } = await pushTo(token, 'message')
  tray.tap({ data: { ...data, type: 'offerAccepted' } })
  await openApp(provider)
  await control('Start working')

  await tray.deliver({ title: 'New order', data: { ...data, id: 'another', type: 'newOrder' } })
  expect(toastTitles()).toEqual([])
})

test('a push of a kind that the user has since switched off shows nothing', async () => {
  const { client, provider, order } = await market.job()
  const token = await client.registerDevice()
  await provider.say(order, 'Hello')
  const push = await pushTo(token, 'message')
  await client.api.updateMe({ body: { notifications: { chat: false } } })
  await openAndRegister(client)

  await tray.deliver(push)
  expect(toastTitles()).toEqual([])
})

test('a tap that starts the app opens the order in the right role', async () => {
  const provider = await market.provider({ vehicleKind: 'tractor' })
  const token = await provider.registerDevice()
  await provider.api.updateMe({ body: { activeRole: 'client' } })
  await (await market.client()).order({ vehicleKind: 'tractor', description: 'Level the yard' })

  tray.tap(await pushTo(token, 'newOrder'))
  await openApp(provider)
  await control('Offer your price')
  await see('Level the yard')
  expect(getUser().activeRole).toBe('provider')
})

test("a push for the phone's last user shows nothing and opens nothing", async () => {
  const { client, provider, order } = await market.job()
  const token = await provider.registerDevice()
  await client.say(order, 'The gate code is 4711')
  const push = await pushTo(token, 'message')

  tray.tap(push)
  await openAndRegister(await market.client())
  expect(await tray.deliver(push)).toMatchObject({ shouldPlaySound: false, shouldShowBanner: false })
  await control('New order')
  expect(toastTitles()).toEqual([])
  expect(requestsTo(`/orders/${order.id}`)).toEqual([])
  expect(getUser().roles).toEqual(['client'])
})

test('signing out takes notifications off the screen', async () => {
  await openAndRegister(await market.client())
  tray.shown = [{ title: 'New offer' }]
  await signOut()
  expect(tray.shown).toEqual([])
})

test.each([
  ['refused permission', { answer: false }],
  ['a failed token', { token: null }],
])('%s leaves the app working, and the token is sent once it can be had', async (_, state) => {
  const { token } = tray
  Object.assign(tray, state)
  await openApp(await market.client())
  await press('Orders', 'tab')
  await until(() => tray.timesAsked === 1 && realtime.connected)
  expect(requestsTo('/me/device')).toEqual([])

  Object.assign(tray, { isAllowed: true, token })
  moveApp('active')
  await until(() => requestsTo('/me/device').length > 0)
  expect(JSON.parse(requestsTo('/me/device')[0].body)).toEqual({ pushToken: token })
  expect(tray.timesAsked).toBe(1)
})
