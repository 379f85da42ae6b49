import { MINUTE, type Order, type VehicleKind } from '@cargo/domain'
import { applyAsProvider } from '../enrolment'
import { drawTokenPapers } from '../papers/papers'
import { inventPlainOrder } from '../town/orderForms'
import { approve, inventProfile } from './applying'
import { strike } from './deals'
import type { Person } from './Switchboard'
import type { World } from './World'

/** Higher than any vehicle number in the fleet, so that no plate is used twice. */
const VEHICLE_NUMBER = 20

/** Neither of its two people acts again, so the job stays as it is until a moderator settles it. */
async function stuckJob(
  world: World,
  name: string,
  kind: VehicleKind,
): Promise<{ client: Person; provider: Person; order: Order }> {
  const client = await world.enrol(`Demo ${name} Client`, 'client')
  const provider = await world.enrol(`Demo ${name} Driver`, 'provider')
  await applyAsProvider(provider.api, inventProfile(world.town, kind, VEHICLE_NUMBER), await drawTokenPapers(kind))
  await approve(world.backOffice, provider)
  await provider.api.setOnline({ body: { online: true } })
  const order = await strike({ client, provider, form: inventPlainOrder(world.town, kind, 0) })
  await provider.api.setOnline({ body: { online: false } })
  return { client, provider, order }
}

/** An overdue job, a report of its driver, and a call for help. Call it an hour or more before the present. */
export async function leaveTrouble(world: World): Promise<void> {
  const late = await stuckJob(world, 'Overdue', 'towTruck')
  const { provider, order } = await stuckJob(world, 'Stuck', 'crane')
  const params = { id: order.id }
  for (const status of ['enRoute', 'loading'] as const) await provider.api.setStatus({ params, body: { status } })
  world.clock.catchUp(20 * MINUTE)
  await provider.api.askForHelp({ params, body: { reason: 'The gate is locked and the client does not answer.' } })
  await late.client.api.createReport({
    body: { subject: 'user', subjectId: late.provider.user.id, reason: 'He took the job and never came.' },
  })
}
