import { HOUR } from '@cargo/domain'
import type { Cast } from '../cast'
import { childId, type Filler, oneOf, person, quoted } from './Filler'
import { atSpot, tradesOf } from './people'
import { CROWDED_PER_ROUND, type Size } from './sizes'

const EXCAVATORS_HERE = '3'

/** Open orders, running jobs and open reports, with the crowded orders and the long chat. */
export async function addToday(filler: Filler, cast: Cast, size: Size, now: number): Promise<void> {
  const copyOrder = await filler.copierOf('orders', `id = '${cast.auction.id}'`)
  const copyOffer = await filler.copierOf('offers', `"orderId" = '${cast.auction.id}'`)
  const copyMessage = await filler.copierOf('messages', `"orderId" = '${cast.job.id}'`)
  const copyReport = await filler.copierOf('reports', '"resolvedAt" is null')
  const n = 'numbers.n'
  // Each group of orders was posted in an hour of its own, by clients of its own.
  const idIn = (hour: number): string => filler.idAt(`${now - hour * HOUR} + ${n}`, n)
  let posted = 0
  async function post(hour: number, count: number, spot: string, changes: object = {}): Promise<void> {
    await copyOrder(`${filler.numbers(count)} ${atSpot(spot, size)}`, {
      id: idIn(hour),
      clientId: person('client', `${posted} + ${n}`),
      vehicleKind: 'kind',
      pickupLat: 'lat',
      pickupLng: 'lng',
      createdAt: `${now - hour * HOUR} + ${n}`,
      tallied: 0,
      ...changes,
    })
    posted += count
  }
  const bid = (hour: number, orders: number, each: number, provider: string): Promise<void> =>
    copyOffer(`${filler.numbers(orders)} cross join ${filler.numbers(each, 'rank')}`, {
      id: childId(idIn(hour), 'rank.n'),
      orderId: idIn(hour),
      providerId: person('provider', provider),
    })

  // The last providers are at work, and the others bid.
  const running = size.runningJobs + 2 * size.rounds
  const free = size.providers - running
  const crowded = size.rounds * CROWDED_PER_ROUND
  await post(1, crowded, EXCAVATORS_HERE)
  // Each has a first bidder of its own, who is still free when a round accepts their offer.
  await bid(
    1,
    crowded,
    size.offers,
    `case when rank.n = 0 then ${n} else ${crowded} + (${n} * ${size.offers} + rank.n) % ${free - crowded} end`,
  )
  await post(2, size.openOrders, n)
  await bid(2, size.openOrders, 2, `(${n} + rank.n * ${tradesOf(size)}) % ${free}`)
  await post(3, size.listed, `${n} * ${tradesOf(size)}`)
  const driver = person('provider', `${free} + ${n}`)
  await post(4, running, `${free} + ${n}`, {
    status: oneOf(n, ['assigned', 'enRoute', 'loading']),
    providerId: driver,
    acceptedOfferId: childId(idIn(4), 0),
    acceptedAt: now - HOUR,
    plannedEndAt: now + 2 * HOUR,
    agreedPrice: 20_000,
    agreedTotal: 20_000,
    tallied: 1,
    helpRequestedAt: `case when ${n} % 60 in (2, 5) then ${now} end`,
  })
  await copyOffer(filler.numbers(running), {
    id: childId(idIn(4), 0),
    orderId: idIn(4),
    providerId: driver,
    status: "'accepted'",
  })

  await copyOffer(filler.numbers(size.offers - 1), {
    id: idIn(5),
    providerId: person('provider', `${free - 1} - ${n}`),
  })
  await copyMessage(filler.numbers(size.messages - 1), { id: idIn(5) })
  // The accused are the last of the clients, who have no order today.
  const accused = person('client', `${size.clients - 1} - ${n}`)
  await copyReport(filler.numbers(size.listed + size.rounds), {
    id: idIn(5),
    reporterId: person('client', n),
    accusedId: accused,
    accusedPhoneHash: accused,
    subjectId: accused,
    content: quoted('A name'),
  })
}
