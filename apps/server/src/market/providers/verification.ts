import {
  issue,
  limitsFor,
  matches,
  missingDocuments,
  type ProfileForm,
  type ProviderProfile,
  plateKey,
} from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { alreadyHolds } from '../../records/codec'
import { announceChange } from '../../records/events'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { demandOf, heldJobs } from '../../records/orders/orders'
import { moderatorIds, refreshModerationQueue } from '../../records/people/moderators'
import {
  insertProfile,
  loadProfile,
  lockProfile,
  type ProfileRow,
  supplyOf,
  updateProfile,
} from '../../records/people/profiles'
import { indexPeople } from '../../records/people/searchIndex'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { asModerators, notify } from '../../services/notifications/notify'
import { loadDocuments, profileView } from './profileView'

export async function getProfile(context: Context, caller: Caller): Promise<ProviderProfile> {
  return profileView(context, found(await loadProfile(context.db, caller.id)), caller.id)
}

async function sendToModerators(tx: Transaction, profile: ProfileRow): Promise<ProfileRow> {
  const others = (await moderatorIds(tx)).filter((id) => id !== profile.userId)
  await notify(tx, asModerators(others), { type: 'application', orderId: null, vehicleKind: profile.vehicleKind })
  return updateProfile(tx, profile.userId, {
    status: 'pending',
    online: false,
    rejectReason: null,
    submittedAt: tx.now,
  })
}

async function changeProfile(tx: Transaction, before: ProfileRow, details: Partial<ProfileRow>): Promise<ProfileRow> {
  const { userId } = before
  if (alreadyHolds(before, details)) return before
  let profile = await updateProfile(tx, userId, { ...details, revision: before.revision + 1 })
  if (profile.plate !== before.plate) await indexPeople(tx, [userId])
  const isNewVehicle = profile.vehicleKind !== before.vehicleKind || plateKey(profile.plate) !== plateKey(before.plate)
  if (isNewVehicle && before.status === 'approved') {
    if ((await heldJobs(tx.db, [userId])).length > 0) throw new Refusal('holds_job')
    profile = await sendToModerators(tx, profile)
  }
  const supply = supplyOf(profile)
  await withdrawProviderOffers(tx, userId, (order) => isNewVehicle || !matches(demandOf(order), supply))
  await announceAvailability(tx, userId)
  tx.publish({ type: 'accessChanged', userId })
  if (profile.status === 'pending') await refreshModerationQueue(tx)
  return profile
}

export async function saveProfile(context: Context, caller: Caller, form: ProfileForm): Promise<ProviderProfile> {
  const { regionCenter, tripRateFrom = null, ...rest } = form
  const profile = await transact(context, async (tx) => {
    await lockCaller(tx, caller, 'provider')
    const before = await lockProfile(tx, caller.id)
    const limits = limitsFor(form.vehicleKind, form.limits ?? before?.limits)
    const details = { ...rest, limits, tripRateFrom, regionLat: regionCenter.lat, regionLng: regionCenter.lng }
    if (before) return changeProfile(tx, before, details)
    const created = await insertProfile(tx, {
      ...details,
      userId: caller.id,
      status: 'draft',
      revision: 1,
      online: false,
      ratingAvg: 0,
      ratingCount: 0,
      priceAnswers: 0,
      priceKept: 0,
    })

    await indexPeople(tx, [caller.id])
    return created
  })
  return profileView(context, profile, caller.id)
}

export async function lockOwnProfile(tx: Transaction, caller: Caller): Promise<ProfileRow> {
  await lockCaller(tx, caller, 'provider')
  const profile = await lockProfile(tx, caller.id)
  if (!profile) throw new Refusal('profile_missing')
  return profile
}

export async function submitProfile(context: Context, caller: Caller): Promise<ProviderProfile> {
  const submitted = await transact(context, async (tx) => {
    const profile = await lockOwnProfile(tx, caller)
    if (profile.status === 'pending' || profile.status === 'approved') return profile
    const missing = missingDocuments(await loadDocuments(tx.db, [caller.id]))
    const issues = missing.map((type) => ({ field: `documents.${type}`, message: issue('documentMissing') }))
    if (issues.length > 0) throw new Refusal('invalid_input', { issues })
    await refreshModerationQueue(tx)
    announceChange(tx, [caller.id], null)
    return sendToModerators(tx, await updateProfile(tx, caller.id, { revision: profile.revision + 1 }))
  })
  return profileView(context, submitted, caller.id)
}
