import { type HistoryStep, toIso } from '@cargo/domain'
import type { Database } from '../../infra/database/tables'
import type { OrderRow } from '../../records/orders/orders'
import { accountView } from './accountView'

const FIRST_OFFERS = 50

/** No step if it has not happened. */
const step = (type: HistoryStep['type'], at: number | null, details?: Partial<HistoryStep>): HistoryStep[] =>
  at === null ? [] : [{ type, at: toIso(at), offer: null, side: null, moderator: null, ...details }]

async function offerSteps(db: Database, order: OrderRow): Promise<HistoryStep[]> {
  const offers = await db
    .selectFrom('offers')
    .innerJoin('users', 'users.id', 'offers.providerId')
    .select(['providerId', 'name', 'phone', 'total', 'offers.createdAt'])
    .where('orderId', '=', order.id)
    .orderBy('offers.id')
    .limit(FIRST_OFFERS)
    .execute()
  return offers.flatMap(({ providerId, name, phone, total, createdAt }) =>
    step('offered', createdAt, { offer: { provider: accountView(providerId, name, phone), total } }),
  )
}

/** The suspensions and the ending. The audit log says which moderator, if any, was behind each. */
async function decidedSteps(db: Database, order: OrderRow): Promise<HistoryStep[]> {
  const entries = await db
    .selectFrom('auditLog')
    .innerJoin('users', 'users.id', 'auditLog.moderatorId')
    .select(['action', 'at', 'userId', 'moderatorId', 'name', 'phone'])
    .where('orderId', '=', order.id)
    .where('action', 'in', ['interruptedJob', 'completedJob', 'cancelledJob'])
    .orderBy('auditLog.id')
    .execute()
  const ending = order.status === 'completed' || order.status === 'expired' ? order.status : 'cancelled'
  const steps = entries.flatMap(({ action, at, userId, moderatorId, name, phone }) => {
    const moderator = accountView(moderatorId, name, phone)
    return action === 'interruptedJob'
      ? step('suspended', at, { moderator, side: userId === order.clientId ? 'client' : 'provider' })
      : step(ending, order.endedAt, { moderator })
  })
  return steps.some(({ type }) => type === ending) ? steps : [...steps, ...step(ending, order.endedAt)]
}

export async function historyOf(db: Database, order: OrderRow): Promise<HistoryStep[]> {
  return [
    step('posted', order.createdAt),
    step('edited', order.editedAt),
    await offerSteps(db, order),
    step('accepted', order.acceptedAt),
    step('arrived', order.arrivedAt),
    step('help', order.clientHelpAt, { side: 'client' }),
    step('help', order.providerHelpAt, { side: 'provider' }),
    await decidedSteps(db, order),
  ]
    .flat()
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
}
