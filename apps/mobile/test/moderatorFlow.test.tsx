/** @withServer */
import { control, market, openApp, press, see, type, until } from './support/app'

test('a moderator reads the documents, rejects with a reason, and approves the second attempt', async () => {
  const provider = await market.pendingProvider({ name: 'Crane Hire' })
  const isNow = async (status) => (await provider.api.getProfile()).status === status
  await openApp(await market.moderator())

  await press(/Crane Hire/)
  await press('View: Driving licence')
  await control('Zoom in')
  await press('Back')
  await press('Reject')
  await type('Reason', 'The licence has expired')
  await press('Reject application')
  await until(() => isNow('rejected'))
  expect((await provider.api.getProfile()).rejectReason).toBe('The licence has expired')
  await see('Nobody is waiting')

  await provider.api.submitProfile()
  await press(/Crane Hire/)
  await press('Approve')
  await until(() => isNow('approved'))
  await see('Nobody is waiting')
})
