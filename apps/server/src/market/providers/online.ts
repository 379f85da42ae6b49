import type { ProviderProfile } from '@cargo/domain'
import type { ProfileRow } from '../../infra/database/tables'
import { Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { withdrawProviderOffers } from '../../records/offers/closing'
import { approved, lockProfile, updateProfile } from '../../records/profiles'
import { type Transaction, transact } from '../../records/transaction'
import { lockCaller } from '../../records/users'
import type { Caller, Context } from '../../services/context'
import { profileView } from './profileView'

/** Offers on bookings stand: the provider does not have to be online until the day. */
export async function takeOffline(tx: Transaction, providerId: string): Promise<ProfileRow> {
  const profile = await updateProfile(tx, providerId, { online: 0 })
  await withdrawProviderOffers(tx, providerId, (order) => !order.isBooking)
  await announceAvailability(tx, providerId)
  return profile
}

export async function setOnline(context: Context, caller: Caller, online: boolean): Promise<ProviderProfile> {
  const changed = await transact(context, async (tx) => {
    await lockCaller(tx, caller, 'provider')
    const profile = await lockProfile(tx, caller.id)
    if (!profile) throw new Refusal('not_approved')
    if (!online) return takeOffline(tx, caller.id)
    const updated = await updateProfile(tx, approved(profile).userId, { online: 1 })
    await announceAvailability(tx, caller.id)
    return updated
  })
  return profileView(context, changed, caller.id)
}
