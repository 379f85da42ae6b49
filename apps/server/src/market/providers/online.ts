import { lapsesOffline, type ProviderProfile } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { approved, lockProfile, type ProfileRow, updateProfile } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { profileView } from './profileView'

export async function takeOffline(tx: Transaction, providerId: string): Promise<ProfileRow> {
  const profile = await updateProfile(tx, providerId, { online: false })
  await withdrawProviderOffers(tx, providerId, lapsesOffline)
  await announceAvailability(tx, providerId)
  return profile
}

export async function setOnline(context: Context, caller: Caller, online: boolean): Promise<ProviderProfile> {
  const changed = await transact(context, async (tx) => {
    await lockCaller(tx, caller, 'provider')
    const profile = await lockProfile(tx, caller.id)
    if (!profile) throw new Refusal('not_approved')
    if (!online) return takeOffline(tx, caller.id)
    const updated = await updateProfile(tx, approved(profile).userId, { online: true })
    await announceAvailability(tx, caller.id)
    return updated
  })
  return profileView(context, changed, caller.id)
}
