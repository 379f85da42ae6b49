import { createECDH, randomBytes } from 'node:crypto'
import type { Tokens } from '@cargo/domain'
import { apply, HERE, PROFILE, signIn } from '../cast'
import type { Round } from './round'

const phoneOf = ({ number }: Round, turn: number): string => `+7701${2_000_000 + number * 10 + turn}`

export async function joinAndLeave(round: Round): Promise<void> {
  const { visitor, moderator, photo, codeFor } = round
  const { person: applicant } = await signIn(round, phoneOf(round, 0), 'provider')
  await apply(applicant, photo)
  await moderator.call('POST /moderation/providers/:userId/reject', {
    params: { userId: applicant.id },
    body: { reason: 'The photo is blurred' },
  })
  await applicant.call('DELETE /me')

  // Nothing is ever addressed to this person, so no push goes to the browser's host.
  const { person: passerBy, refreshToken } = await signIn(round, phoneOf(round, 1), 'client')
  const keys = {
    p256dh: createECDH('prime256v1').generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  }
  await passerBy.call('PUT /me/browser', { body: { endpoint: `https://fcm.googleapis.com/wp/${passerBy.id}`, keys } })
  const { sessionToken } = await visitor.call<Tokens>('POST /auth/refresh', { body: { refreshToken } })
  await visitor.as(sessionToken).call('POST /auth/sign-out')

  const phone = phoneOf(round, 2)
  await visitor.download('POST /delete-account', { body: new URLSearchParams({ phone }) })
  await visitor.download('POST /delete-account', {
    body: new URLSearchParams({ phone, code: codeFor(phone) ?? '' }),
    status: 303,
  })
}

export async function changeOwnThings({ client, provider, number }: Round): Promise<void> {
  const place = await client.call('POST /places', { body: { label: 'Yard', address: '3 Depot Road', ...HERE } })
  await client.call('DELETE /places/:id', { params: place })
  const params = { userId: provider.id }
  await client.call('POST /favourites', { body: { providerId: provider.id } })
  await client.call('DELETE /favourites/:userId', { params })
  await client.call('POST /blocks', { body: params })
  await client.call('DELETE /blocks/:userId', { params })
  await provider.call('PUT /provider', { body: { ...PROFILE, shiftRate: 91_000 + number }, about: 'a new rate' })
  for (const online of [false, true]) await provider.call('PUT /provider/online', { body: { online } })
}
