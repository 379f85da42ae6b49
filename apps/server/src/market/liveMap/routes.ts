import { contract, type PingBatch, type ReplyOf } from '@cargo/domain'
import type { Caller } from '../../infra/caller'
import type { Router } from '../../infra/http/router'
import { approved, loadProfile } from '../../records/people/profiles'
import type { Context } from '../../services/context'

type LocationReply = ReplyOf<typeof contract.sendLocation>

/** A ping that was in flight when its provider went offline is dropped without complaint. */
async function reportPosition({ presence, db }: Context, caller: Caller, batch: PingBatch): Promise<LocationReply> {
  const onDuty = await presence.report(caller.id, batch)
  if (!onDuty) approved(await loadProfile(db, caller.id))
  return { ok: true, onDuty }
}

export function liveMapRoutes(route: Router, context: Context): void {
  route(contract.sendLocation, ({ caller, body }) => reportPosition(context, caller, body))
  route(contract.getNearby, async ({ caller, query }, reply) => {
    await context.presence.cover(query)
    const json = context.presence.markers.nearestAsJson(query, query.kind, caller.id)
    return reply.type('application/json; charset=utf-8').send(json)
  })
}
