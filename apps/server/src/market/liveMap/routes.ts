import { contract, type PingBatch, type ReplyOf } from '@cargo/domain'
import type { Router } from '../../infra/http/router'
import { approved, loadProfile } from '../../records/profiles'
import type { Caller, Context } from '../../services/context'
import { MOST_PAGE_BYTES } from '../../services/presence/map/markerTexts'

const MOST_SPARE_PAGES = 64

type Receipt = ReplyOf<typeof contract.sendLocation>

/** A ping that was in flight when its provider went offline is dropped without complaint. */
async function reportPosition({ presence, db }: Context, caller: Caller, batch: PingBatch): Promise<Receipt> {
  const onDuty = await presence.report(caller.id, batch)
  if (!onDuty) approved(await loadProfile(db, caller.id))
  return { ok: true, onDuty }
}

export function presenceRoutes(route: Router, context: Context): void {
  // New memory for each reply would keep the garbage collector busier than the search keeps us.
  const sparePages: Buffer[] = []
  route(contract.sendLocation, ({ caller, body }) => reportPosition(context, caller, body))
  route(contract.getNearby, async ({ query }, reply) => {
    await context.presence.cover(query)
    const page = sparePages.pop() ?? Buffer.allocUnsafeSlow(MOST_PAGE_BYTES)
    // By then the system has the bytes.
    reply.raw.once('finish', () => sparePages.length < MOST_SPARE_PAGES && sparePages.push(page))
    const length = context.presence.markers.writeNearest(query, query.kind, page)
    return reply.type('application/json; charset=utf-8').send(page.subarray(0, length))
  })
}
