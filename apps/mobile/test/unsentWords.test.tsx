/** @withServer */
import { DAY, TIMES } from '@cargo/domain'
import { screen } from '@testing-library/react-native'
import { drafts } from '../src/data'
import { control, market, openApp, press, see, type, until } from './support/app'

const UNSENT = 'Draft, not sent yet'
const shown = (label) => screen.getByLabelText(label).props.value

async function completedJob() {
  const job = await market.job()
  await job.provider.advance(job.order, 'enRoute', 'loading', 'completed')
  return job
}

test('an abandoned edit of a review comes back as unsent', async () => {
  const { client, order } = await completedJob()
  await client.api.saveReview({ params: order, body: { stars: 5, text: 'Careful work' } })
  await openApp(client)
  await press(/^Orders/, 'tab')
  await press(/Industrial Street/)
  await press('Edit review')
  await type('Comment (optional)', 'Came late')
  await press('Back')
  await press('Edit review')
  await see(UNSENT)
  expect(shown('Comment (optional)')).toBe('Came late')
  await press('Discard')
  await until(() => shown('Comment (optional)') === 'Careful work')
})

test('no review is asked for a provider who has deleted their account', async () => {
  const { client, provider } = await completedJob()
  await provider.api.deleteMe()
  await openApp(client)
  await press(/^Orders/, 'tab')
  await control(/Industrial Street/)
  expect(screen.queryAllByText('Not rated yet', { includeHiddenElements: true })).toHaveLength(0)
})

test('an open Cancel dialog stays one when the work starts, and offers help as a choice', async () => {
  const { client, provider, order } = await market.job()
  await openApp(client)
  await press(/Industrial Street/)
  await press('Cancel order')
  await type('Reason (optional)', 'Wrong crane')
  await provider.advance(order, 'enRoute', 'loading')
  await see('Too late to cancel')
  expect(await control('Yes, cancel order')).toBeDisabled()
  expect(screen.queryByText('Send request')).toBeNull()

  await press('Ask for help')
  await press('Send request')
  await see('Help was requested')
  expect(await client.read(order)).toMatchObject({ status: 'loading', helpReason: 'Wrong crane' })
})

test('a proposal does not go without its new time when the provider sets off meanwhile', async () => {
  const { client, provider, order } = await market.job({ scheduledAt: market.in(DAY) })
  await openApp(client)
  await press(/Industrial Street/)
  await press(/^Change or add/)
  await press('Propose a change')
  await type(/^New price/, '25000')
  await press('New time', 'radio')
  await provider.advance(order, 'enRoute')
  await see(/its time cannot change/)
  expect(await control('Send proposal')).toBeDisabled()
  await press('Same time')
  await control('Send proposal', 'button', { disabled: false })
  expect(shown(/^New price/)).toBe('25000')
})

test('"Raise the price" takes only a higher one, and an offer does not close the Cancel dialog', async () => {
  const client = await market.client()
  const order = await client.order({ clientPrice: 20_000 })
  await market.pass(TIMES.noOfferPrompt + 60_000)
  await openApp(client)
  await press(/Industrial Street/)
  await press('Raise the price')
  await type(/^New price/, '2500')
  await press('Set this price')
  await see('Name a price above 20,000')
  expect((await client.read(order)).clientPrice).toBe(20_000)
  await press('Close')

  await press('Cancel order')
  await (await market.provider()).offer(order, 30_000)
  await until(() => screen.queryByText('Raise the price') === null)
  await press('Yes, cancel order')
  await until(async () => (await client.read(order)).status === 'cancelled')
})

test('a report that an earlier release kept opens as unsent, and the next one starts empty', async () => {
  const { client, provider } = await market.job()
  await openApp(client)
  drafts.write(`report.${provider.id}`, 'Asked for a deposit')
  async function open() {
    await press(/^Report or block/)
    await press('Report this person')
    await control('Send report')
  }
  await press(/Industrial Street/)
  await open()
  await see(UNSENT)
  expect(shown('What is wrong?')).toBe('Asked for a deposit')
  await press('Send report')
  await press('Done')
  await open()
  expect(shown('What is wrong?')).toBe('')
})
