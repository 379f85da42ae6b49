import type { Order, ProviderProfile, ReportCase } from '@cargo/domain'
import { many, pageOf, type Round } from './round'

export async function moderate({ moderator, client, provider, size }: Round): Promise<void> {
  const [applicant] = await moderator.list<ProviderProfile>('GET /moderation/providers', size.listed)
  await moderator.call('POST /moderation/providers/:userId/approve', { params: applicant })

  const [stuck, abandoned] = await moderator.list<Order>('GET /moderation/orders', pageOf(size.runningJobs))
  await moderator.list('GET /moderation/orders', 0, { query: { only: 'help' }, about: 'calls for help' })
  await moderator.call('POST /moderation/orders/:id/complete', { params: stuck })
  await moderator.call('POST /moderation/orders/:id/cancel', { params: abandoned, body: { reason: 'Nobody came' } })

  const report = await provider.call('POST /reports', {
    body: { subject: 'user', subjectId: client.id, reason: 'Rude' },
  })
  await moderator.call('POST /moderation/reports/:id/resolve', { params: report })
  const [grave] = await moderator.list<ReportCase>('GET /moderation/reports', size.listed)
  await moderator.call('POST /moderation/reports/:id/resolve', {
    params: grave,
    body: { suspend: true },
    about: 'suspending',
  })
  await moderator.list('GET /moderation/suspensions', size.listed)
  const params = { userId: grave?.accused.id }
  await moderator.call('DELETE /moderation/suspensions/:userId', { params })
  await moderator.call('PUT /moderation/suspensions/:userId', { params, body: {} })
}

const SEARCHES = { 'a common name': 'Aidar Kim', 'a plate': '123 KZA', 'the end of a number': '0042' }

export async function oversee({ moderator, provider, job, auction, size }: Round): Promise<void> {
  await moderator.call('GET /moderation/counts')
  for (const [about, text] of Object.entries({ ...SEARCHES, 'an order': job.id }))
    await moderator.call('POST /moderation/search', { body: { text }, about })
  const veteran = { params: { userId: provider.id }, about: many(size.ownJobs, 'jobs') }
  await moderator.call('GET /moderation/users/:userId', veteran)
  await moderator.list('GET /moderation/users/:userId/orders', pageOf(size.ownJobs), veteran)
  await moderator.call('GET /moderation/orders/:id', { params: auction, about: many(size.offers, 'offers') })
  await moderator.list('GET /moderation/log', 1)
  await moderator.list('GET /moderation/log', 1, { query: { userId: moderator.id }, about: 'by one moderator' })
  const year = { query: { period: 'year' }, about: 'a year' }
  await moderator.call('GET /moderation/figures', year)
  await moderator.list('GET /moderation/unmet-demand', 1, year)
}
