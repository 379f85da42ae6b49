/** @withServer */
import { HOUR } from '@cargo/domain'
import { screen } from '@testing-library/react-native'
import { tray } from 'expo-notifications'
import { openRoute } from '../src/navigation/open'
import { control, market, openApp, press, see, type, until } from './support/app'

const suspend = async ({ id }) => (await market.moderator()).api.suspendUser({ params: { userId: id } })
const report = (person, { id }, fields) =>
  person.api.createReport({ body: { subject: 'user', subjectId: id, ...fields } })

async function openAt(person, role, ...route) {
  await openApp(person)
  await control('Profile', 'tab')
  await openRoute(role, ...route)
}

test('Jobs keeps up with jobs that begin or become overdue, whether it is hidden or open', async () => {
  const [client, provider] = [await market.client(), await market.provider({ name: 'Slow Cranes' })]
  const prompt = await market.provider({ name: 'Prompt Cranes' })
  await openApp(await market.moderator())
  await press('Jobs', 'tab')
  await see('No unfinished jobs')
  await press('Queue', 'tab')
  await market.job({ client, provider })
  await press('Jobs', 'tab')
  await see(/Slow Cranes/)

  await market.job({ provider: await market.provider({ name: 'Late Cranes' }) })
  await market.pass(HOUR / 2)
  await control(/^Jobs.*2/, 'tab')
  await see(/Late Cranes/)

  await market.job({ client, provider: prompt })
  await see(/Prompt Cranes/)
})

test('a new moderator is not told of a removed name, and their own report is shown as undecided', async () => {
  const moderator = await market.signIn('+77010000002')
  await openApp(moderator)
  await see('Welcome')
  expect(screen.queryByText(/removed your name/)).toBeNull()
  await type('Your name', 'Second Moderator')
  await press('Continue')
  await see('Moderation queue')

  await moderator.api.updateMe({ body: { activeRole: 'client' } })
  await moderator.api.updateMe({ body: { activeRole: 'moderator' } })
  const { provider } = await market.job({ client: moderator })
  await report(moderator, provider, { reason: 'Rude to me' })
  await openRoute('moderator', 'Person', { userId: provider.id })
  await see('You made this report, so another moderator decides.')
  expect(screen.queryByRole('button', { name: /Rude to me/ })).toBeNull()
})

test('a removed name is refused beside its field', async () => {
  const { client, provider } = await market.job()
  const params = await report(client, provider, { reason: 'Offensive' })
  await (await market.moderator()).api.resolveReport({ params, body: { hideContent: true } })
  await openApp(provider)
  await see(/removed your name/)
  await type('Your name', 'Test Provider')
  await press('Continue')
  await see('A moderator removed this name. Enter another')
})

test('a report about a suspended person opens its order, and can be upheld', async () => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading')
  await client.api.askForHelp({ params: order, body: { reason: 'He has my sofa' } })
  await report(client, provider, { reason: 'Threatened me', orderId: order.id })
  await suspend(provider)
  const moderator = await market.moderator()
  await openApp(moderator)
  await press(/^Reports/, 'tab')
  await press(/Threatened me/)
  await press(/^Order №/)
  await see('Provider suspended')
  await see(/Client: He has my sofa/)

  await press('Back')
  await press('Uphold')
  await press('Yes, uphold')
  const params = { userId: provider.id }
  await until(async () => (await moderator.api.getPersonDossier({ params })).reports[0].verdict?.uphold)
})

test('the client reads that the provider is suspended, and their report names the job', async () => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading')
  const token = await client.registerDevice()
  await suspend(provider)
  const push = await until(() => market.outside.pushes.find(({ to }) => to === token))
  await openApp(client)
  await control('Profile', 'tab')
  tray.tap(push)
  await see('The provider’s account is suspended')

  await press('Report or block')
  await press('Report this person')
  await type('What is wrong?', 'Kept my load')
  await press('Send report')
  await see('Report sent')
  const { items } = await (await market.moderator()).api.listReports()
  expect(items.at(-1)).toMatchObject({ reason: 'Kept my load', orderId: order.id })
})

test('the chat says that a suspended person cannot read it', async () => {
  const { client, provider, order } = await market.job()
  await provider.advance(order, 'enRoute', 'loading')
  await openAt(client, 'client', 'Chat', { orderId: order.id })
  await see('No messages yet')
  await suspend(provider)
  await see(/They cannot open the app or the chat/)
})

test('a job that a moderator completed says so, and its blocked provider cannot be made a favourite', async () => {
  const { client, provider, order } = await market.job()
  await (await market.moderator()).api.completeJob({ params: order })
  await client.api.saveReview({ params: order, body: { stars: 1 } })
  await openAt(client, 'client', 'Order', { orderId: order.id })
  await see('Completed by a moderator')
  await control(/favourites/)
  await client.api.blockUser({ body: { userId: provider.id } })
  await until(() => !screen.queryByRole('button', { name: /favourites/ }))
})

test('a suspended person is told of no report, and is offered no contact where there is none', async () => {
  const client = await market.client()
  await suspend(client)
  await openApp()
  await type('Phone number', client.phone)
  await press('Get code')
  await see('Enter the code')
  await type('Code', market.codeFor(client.phone))
  await see('Account suspended')
  expect(screen.queryByText(/report|contact/i)).toBeNull()
})
