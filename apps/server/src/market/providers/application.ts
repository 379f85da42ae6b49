import { issue, type Loss, type ProviderProfile, type TypedApplicationForm } from '@cargo/domain'
import { sql } from 'kysely'
import type { Caller } from '../../infra/caller'
import { inCurrency, issueRefusal, Refusal } from '../../infra/refusal'
import { lockProfile } from '../../records/people/profiles'
import { lockCaller } from '../../records/people/users'
import { type Transaction, transact } from '../../records/transaction'
import type { Context } from '../../services/context'
import { attachDocuments, noteNewDocuments, replaceDocuments } from './documents'
import { profileView } from './profileView'
import { saveDetails, sendToModerators, submit } from './verification'

async function countStandingOffers({ db }: Transaction, providerId: string): Promise<number> {
  const own = db.selectFrom('offers').select('id').where('providerId', '=', providerId)
  return (await own.where('status', '=', sql.lit('pending')).execute()).length
}

function requireConsent(lost: { approval: boolean; offers: number }, givesUp: Loss[]): void {
  const issues: { field: Loss; message: string }[] = []
  if (lost.approval) issues.push({ field: 'approval', message: issue('losesApproval') })
  if (lost.offers > 0) issues.push({ field: 'offers', message: issue('losesOffers', { number: lost.offers }) })
  if (issues.some(({ field }) => !givesUp.includes(field))) throw new Refusal('needs_consent', { issues })
}

/** The profile, its documents and the request for review, in one transaction. */
export async function saveApplication(
  context: Context,
  caller: Caller,
  { currency, documents, givesUp, ...details }: TypedApplicationForm,
): Promise<ProviderProfile> {
  const local = context.geography.localityAt(details.regionCenter).currency
  const saved = await transact(context, async (tx) => {
    await lockCaller(tx, caller, 'provider')
    if (currency && currency !== local) {
      throw issueRefusal('shiftRate', issue('otherCurrency', { currency: local }))
    }
    const before = await lockProfile(tx, caller.id)
    const offersBefore = await countStandingOffers(tx, caller.id)

    await attachDocuments(tx, caller, documents, (index) => `documents.${index}.fileUrl`)
    let profile = await saveDetails(tx, caller, before, inCurrency(local, details))
    if (await replaceDocuments(tx, caller.id, documents)) {
      if (profile.status === 'approved') profile = await sendToModerators(tx, profile)
      else profile = await noteNewDocuments(tx, profile, documents)
    }
    profile = await submit(tx, profile)

    // The losses are measured, not predicted, so the warning cannot differ from what happens. Refusing undoes it all.
    const approval = before?.status === 'approved' && profile.status !== 'approved'
    requireConsent({ approval, offers: offersBefore - (await countStandingOffers(tx, caller.id)) }, givesUp)
    return profile
  })
  return profileView(context, saved, caller.id)
}
