/** @withServer */
import { HOUR, MINUTE, toIso } from '@cargo/domain'
import { screen } from '@testing-library/react-native'
import { allowLocation, control, market, openApp, press, requestsTo, see, type, until } from './support/app'

const sheetOf = async ({ client, order }) => (await client.api.listShifts({ params: order })).items

async function openJob(job) {
  allowLocation()
  await openApp(job.provider)
  await press(/12 Industrial Street/)
}

/** A hire at 90,000 a shift and 12,000 an hour, whose first shift has run for `hours`. */
async function runningHire(hours, fields = {}) {
  const terms = { pricingMode: 'shift', shiftCount: 1, clientPrice: 90_000, offer: { hourlyRate: 12_000 } }
  const job = await market.job({ ...terms, ...fields })
  await job.provider.advance(job.order, 'enRoute', 'loading')
  const began = Math.ceil(market.now() / MINUTE) * MINUTE
  const body = { startedAt: toIso(began), breaks: [], endedAt: null }
  await job.provider.api.saveShift({ params: { id: job.order.id, day: 1 }, body })
  await market.pass(began + hours * HOUR - market.now())
  return job
}

// The clock runs on during a test, at 200 a minute.
const TO_CONFIRM = /^\+\D*36.\d00\D* to be confirmed$/

test('completing with a shift running names its overtime before and after, on Work and in Earnings', async () => {
  await openJob(await runningHire(11))
  await press('Complete job')
  await see('Shift 1 is still running')
  await see(TO_CONFIRM)
  await press('Yes, it is done')
  await see('Collect from the client')
  await see(TO_CONFIRM)
  await press('Back to work')
  await see('Ended')
  await see(TO_CONFIRM)
  await press('Earnings', 'tab')
  await see('1 job')
  await see(TO_CONFIRM)
})

test('with a code, the unworked shifts and the waiting change are listed too', async () => {
  const job = await runningHire(1, { shiftCount: 3, wantsCode: true })
  await openJob(job)
  await press('Complete job')
  await see('Shifts with no hours: 2 of 3')
  await job.client.api.proposeAmendment({ params: job.order, body: { price: 30_000, reason: 'One day was enough' } })
  await see(/^A change to \D*90.000\D* waits for an answer$/)
  await type('Code', job.order.handoverCode)
  await press('Check and complete')
  await see('Collect from the client')
})

test('a repeated wrong code costs one try, and a new code clears the digits and the error', async () => {
  const job = await market.job({ wantsCode: true })
  const { client, provider, order } = job
  await provider.advance(order, 'enRoute', 'loading')
  await openJob(job)
  await press('Complete job')
  await type('Code', order.handoverCode === '0000' ? '1111' : '0000')
  await press('Check and complete')
  await see('4 tries left')
  await press('Check and complete')
  await until(() => requestsTo(`/orders/${order.id}/status`).length === 2)
  await see('Code incorrect')
  expect((await provider.read(order)).codeTriesLeft).toBe(4)

  for (const wantsCode of [false, true]) await client.api.setHandoverCode({ params: order, body: { wantsCode } })
  await see('5 tries left')
  await until(() => screen.getByLabelText('Code').props.value === '')
  expect(screen.queryByText('Code incorrect')).toBeNull()
})

test('a forgotten End shift and a mistyped end show their hours and money before anything is sent', async () => {
  const job = await runningHire(23.5)
  await openJob(job)
  await press('End shift')
  await see(/^23\sh 3\d\smin$/)
  const [start, end] = ['Start', 'End'].map((label) => screen.getByLabelText(label).props.value)
  await type('Start', '750')
  await type('End', '530')
  await see('Ends the next day')
  await see(/^21\sh 40\smin$/)
  await see(/^\+\D*164.000/)
  expect(await sheetOf(job)).toMatchObject([{ status: 'running' }])

  await type('Start', start)
  await type('End', end)
  await press('Send hours')
  await see('To be confirmed')
})

test('a shift started by mistake is removed', async () => {
  const job = await runningHire(0)
  await openJob(job)
  await press(/^Shift sheet/)
  await press('Remove shift')
  await press('Yes, remove it')
  await control('Start shift 1')
  expect(await sheetOf(job)).toHaveLength(0)
})
