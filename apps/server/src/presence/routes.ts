import { contract, type PingBatch, type ReplyOf } from '@cargo/domain'
import type { Caller, Context } from '../context'
import type { Router } from '../http/router'
import { approved, loadProfile } from '../providers/profileRecord'

type Receipt = ReplyOf<typeof contract.sendLocation>

/** A ping that was in flight when its provider went offline is dropped without complaint. */
async function reportPosition({ presence, db }: Context, caller: Caller, batch: PingBatch): Promise<Receipt> {
  const onDuty = await presence.report(caller.id, batch)
  if (!onDuty) approved(await loadProfile(db, caller.id))
  return { ok: true, onDuty }
}

export function presenceRoutes(route: Router, context: Context): void {
  route(contract.sendLocation, ({ caller, body }) => reportPosition(context, caller, body))
  route(contract.getNearby, async ({ query }, reply) => {
    await context.presence.cover(query)
    const items = context.presence.markers.nearest(query, query.kind).map((pin) => pin.json)
    return reply.type('application/json; charset=utf-8').send(`{"items":[${items.join(',')}]}`)
  })
}
