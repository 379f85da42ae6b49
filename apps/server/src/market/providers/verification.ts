import {
  isSameVehicle,
  issue,
  limitsFor,
  matches,
  missingDocuments,
  outdatedDocuments,
  type ProfileForm,
  type ProviderProfile,
  type TypedProfileForm,
} from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import { found, inCurrency, Refusal } from '../../infra/refusal'
import { announceAvailability } from '../../records/availability'
import { alreadyHolds } from '../../records/codec'
import { withdrawProviderOffers } from '../../records/orders/offerClosing'
import { demandOf, heldJobs } from '../../records/orders/orders'
import { moderatorIds } from '../../records/people/moderators'
import {
  insertProfile,
  loadProfile,
  lockProfile,
  type ProfileRow,
  reviseProfile,
  supplyOf,
} from '../../records/people/profiles'
import { indexPeople } from '../../records/people/searchIndex'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { currencyAt } from '../../services/geo/search/locality'
import { asModerators, notify } from '../../services/notifications/notify'
import { loadDocuments, profileView } from './profileView'

export async function getProfile(context: Context, caller: Caller): Promise<ProviderProfile> {
  return profileView(context, found(await loadProfile(context.db, caller.id)), caller.id)
}

/** Notes the kind of vehicle on the documents that reach the moderators for the first time. */
export async function markDocumentsSent({ db }: Transaction, { userId, vehicleKind }: ProfileRow): Promise<void> {
  const unsent = db.updateTable('documents').where('providerId', '=', userId).where('sentFor', 'is', null)
  await unsent.set({ sentFor: vehicleKind }).execute()
}

/** Saves a change, and withdraws the offers that the provider could no longer make. */
async function changeProfile(tx: Transaction, before: ProfileRow, changes: Partial<ProfileRow>): Promise<ProfileRow> {
  const profile = await reviseProfile(tx, before, changes)
  const { userId, status } = profile
  if (profile.plate !== before.plate) await indexPeople(tx, [userId])
  const supply = supplyOf(profile)
  await withdrawProviderOffers(tx, userId, (order) => status !== 'approved' || !matches(demandOf(order), supply))
  await announceAvailability(tx, userId)
  tx.publish({ type: 'accessChanged', userId })
  return profile
}

/** An application that is already waiting keeps its place in the queue. */
export async function sendToModerators(tx: Transaction, profile: ProfileRow): Promise<ProfileRow> {
  if (profile.status === 'pending') return profile
  if ((await heldJobs(tx.db, [profile.userId])).length > 0) throw new Refusal('holds_job')
  const others = (await moderatorIds(tx)).filter((id) => id !== profile.userId)
  await notify(tx, asModerators(others), { type: 'application', orderId: null, vehicleKind: profile.vehicleKind })
  await markDocumentsSent(tx, profile)
  return changeProfile(tx, profile, { status: 'pending', online: false, submittedAt: tx.now })
}

/** `before` is the caller's locked profile, if they have one. */
export async function saveDetails(
  tx: Transaction,
  caller: Caller,
  before: ProfileRow | undefined,
  form: ProfileForm,
): Promise<ProfileRow> {
  const { regionCenter, tripRateFrom = null, ...rest } = form
  const limits = limitsFor(form.vehicleKind, form.limits ?? before?.limits)
  const details = { ...rest, limits, tripRateFrom, regionLat: regionCenter.lat, regionLng: regionCenter.lng }
  if (before) {
    if (alreadyHolds(before, details)) return before
    const profile = await changeProfile(tx, before, details)
    return before.status === 'approved' && !isSameVehicle(profile, before) ? sendToModerators(tx, profile) : profile
  }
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
}

export async function saveProfile(context: Context, caller: Caller, typed: TypedProfileForm): Promise<ProviderProfile> {
  const form = inCurrency(currencyAt(typed.regionCenter), typed)
  const profile = await transact(context, async (tx) => {
    await lockCaller(tx, caller, 'provider')
    return saveDetails(tx, caller, await lockProfile(tx, caller.id), form)
  })
  return profileView(context, profile, caller.id)
}

export async function lockOwnProfile(tx: Transaction, caller: Caller): Promise<ProfileRow> {
  await lockCaller(tx, caller, 'provider')
  const profile = await lockProfile(tx, caller.id)
  if (!profile) throw new Refusal('profile_missing')
  return profile
}

/** Sends a profile that is not approved for review, if it has every document for its vehicle. */
export async function submit(tx: Transaction, profile: ProfileRow): Promise<ProfileRow> {
  if (profile.status === 'approved') return profile
  const documents = await loadDocuments(tx.db, [profile.userId])
  const outdated = new Set(outdatedDocuments(documents, profile.vehicleKind).map(({ type }) => type))
  const issues = [
    ...missingDocuments(documents).map((type) => ({ field: `documents.${type}`, message: issue('documentMissing') })),
    ...[...outdated].map((type) => ({ field: `documents.${type}`, message: issue('documentOutdated') })),
  ]
  if (issues.length > 0) throw new Refusal('invalid_input', { issues })
  return sendToModerators(tx, profile)
}

export async function submitProfile(context: Context, caller: Caller): Promise<ProviderProfile> {
  const submitted = await transact(context, async (tx) => {
    const profile = await lockOwnProfile(tx, caller)
    return profile.status === 'pending' ? profile : submit(tx, profile)
  })
  return profileView(context, submitted, caller.id)
}
