import { contract } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import type { Context } from '../../services/context'
import { saveApplication } from './application'
import { addDocument, removeDocument } from './documents'
import { getEarnings, getRecentWeeks } from './earnings'
import { getFeed, listStandingOffers } from './feed'
import { setOnline } from './online'
import { getProfile, saveProfile, submitProfile } from './verification'

export function providerRoutes(route: Router, context: Context): void {
  route(contract.getProfile, ({ caller }) => getProfile(context, caller))
  route(contract.saveProfile, ({ caller, body }) => saveProfile(context, caller, body))
  route(contract.addDocument, ({ caller, body }) => addDocument(context, caller, body))
  route(contract.removeDocument, ({ caller, params }) => removeDocument(context, caller, params.id))
  route(contract.submitProfile, ({ caller }) => submitProfile(context, caller))
  route(contract.saveApplication, ({ caller, body }) => saveApplication(context, caller, body))
  route(contract.setOnline, ({ caller, body }) => setOnline(context, caller, body.online))
  route(contract.getFeed, ({ caller, query }) => getFeed(context, caller, query))
  route(contract.listStandingOffers, ({ caller, query }) => listStandingOffers(context, caller, query))
  route(contract.getRecentWeeks, ({ caller }) => getRecentWeeks(context, caller))
  route(contract.getEarnings, ({ caller, query }) => getEarnings(context, caller, query))
}
