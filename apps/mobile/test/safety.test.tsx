/** @withServer */
import { File } from 'expo-file-system'
import { tray } from 'expo-notifications'
import { shareAsync } from 'expo-sharing'
import { signOut } from '../src/session'
import { market, openApp, press, see, until } from './support/app'

test('the export goes to the share sheet as a JSON file, and leaves the phone at sign-out', async () => {
  const { client, order } = await market.job()
  await openApp(client)
  await press('Profile', 'tab')
  await press(/^Export my data/)

  const [uri, options] = await until(() => shareAsync.mock.calls[0], 'the share sheet')
  const file = new File(uri)
  expect(file.name).toMatch(/\.json$/)
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' })
  expect(JSON.parse(Buffer.from(await file.bytes()).toString())).toMatchObject({
    user: { phone: client.phone },
    orders: [{ id: order.id }],
  })
  await signOut()
  expect(file.exists).toBe(false)
})

test("a tap on a report's push opens the reports, where it can be dismissed", async () => {
  const { client, provider } = await market.job()
  const moderator = await market.moderator()
  const token = await moderator.registerDevice()
  await client.api.createReport({ body: { subject: 'user', subjectId: provider.id, reason: 'Never came' } })
  const push = await until(() => market.outside.pushes.find(({ to, data }) => to === token && data.type === 'report'))
  await openApp(moderator)
  await see('Moderation queue')

  tray.tap(push)
  await press(/Never came/)
  await press('Dismiss')
  await press('Yes, dismiss')
  await see('No open reports')
  expect((await moderator.api.listReports()).items).toEqual([])
})
