import { contract, type PingBatch } from '@cargo/domain'
import type { Caller, Context } from '../context'
import { DONE, type Router } from '../http/router'
import { approved, loadProfile } from '../providers/profileRecord'

/** A ping that was in flight when its provider went offline is dropped without complaint. */
async function reportPosition({ presence, db }: Context, caller: Caller, batch: PingBatch): Promise<void> {
  if (!presence.report(caller.id, batch)) approved(await loadProfile(db, caller.id))
}

export function presenceRoutes(route: Router, context: Context): void {
  route(contract.sendLocation, ({ caller, body }) => reportPosition(context, caller, body).then(DONE))
  route(contract.getNearby, ({ query }) => ({ items: context.presence.markers.nearest(query, query.kind) }))
}
