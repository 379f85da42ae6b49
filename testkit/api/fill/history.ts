import { DAY, HOUR, MINUTE, weekStartOf } from '@cargo/domain'
import type { Cast } from '../cast'
import { childId, type Filler, oneOf, person, quoted } from './Filler'
import { atSpot, tradesOf } from './people'
import type { Size } from './sizes'

const DAYS = 730
const JOB = 2 * HOUR

/** Of 11 orders, 8 are completed, 2 cancelled and 1 expired. The cast's own are spread evenly among them. */
async function planOrders(filler: Filler, { client, provider }: Cast, size: Size, now: number): Promise<void> {
  const start = (Math.floor(now / DAY) - DAYS) * DAY
  const weeks = Array.from({ length: DAYS }, (_, day) => [weekStartOf(start + day * DAY, 'utc')])
  await filler.lookUp('days', 'monday text', weeks)
  const every = Math.floor(size.pastOrders / size.ownJobs)
  const ifOwn = (own: string, other: string): string =>
    `case when numbers.n % ${every} = 0 and numbers.n < ${every * size.ownJobs} then ${own} else ${other} end`
  const age = `numbers.n * ${DAYS * DAY - JOB} / ${size.pastOrders}`
  const driver = `numbers.n * 7919 % ${size.providers}`
  const outcomes = [...Array(8).fill('completed'), 'cancelled', 'cancelled', 'expired']
  await filler.run(`create temporary table past as select
      numbers.n, ${start} + ${age} as at, ${filler.idAt(`${start} + ${age}`, 'numbers.n')} as id,
      ${ifOwn("'completed'", oneOf('numbers.n', outcomes))} as outcome,
      ${ifOwn(quoted(client.id), person('client', `numbers.n * 104729 % ${size.clients}`))} as client,
      ${ifOwn(quoted(provider.id), person('provider', driver))} as provider,
      ${driver} as driver, 15000 + numbers.n * 31 % 40 * 500 as price, kind, lat, lng, area, cell, monday
    from ${filler.numbers(size.pastOrders)} ${atSpot(ifOwn('0', driver), size)}
    join days on days.n = (${age}) / ${DAY}`)
}

/** Two years of orders. On average each has 2 offers and 1.5 messages, and half have a review. */
export async function addHistory(filler: Filler, cast: Cast, size: Size, now: number): Promise<void> {
  await planOrders(filler, cast, size, now)
  const ofJob = `"orderId" = '${cast.job.id}'`
  const ifDone = (value: string): string => `case when outcome = 'completed' then ${value} end`
  const child = (tag: string | number) => ({ id: childId('id', tag), orderId: 'id' })
  const done = "past where outcome = 'completed'"
  const pairs = `past cross join ${filler.numbers(2, 'pair')}`

  const copyOrder = await filler.copierOf('orders', `id = '${cast.job.id}'`)
  await copyOrder('past', {
    id: 'id',
    clientId: 'client',
    status: 'outcome',
    vehicleKind: 'kind',
    pickupLat: 'lat',
    pickupLng: 'lng',
    clientPrice: 'price',
    createdAt: 'at',
    scheduledAt: 'at',
    expiresAt: `at + ${DAY}`,
    endedAt: `at + ${JOB}`,
    cancelledBy: "case when outcome = 'cancelled' then client end",
    providerId: ifDone('provider'),
    acceptedOfferId: ifDone(childId('id', 0)),
    acceptedAt: ifDone(`at + ${5 * MINUTE}`),
    arrivedAt: ifDone(`at + ${30 * MINUTE}`),
    agreedPrice: ifDone('price'),
    agreedTotal: ifDone('price'),
    weekStart: ifDone('monday'),
    priceArea: ifDone('area'),
    tallied: 1,
  })
  const copyOffer = await filler.copierOf('offers', ofJob)
  const rival = person('provider', `(driver + rank.n * ${tradesOf(size)}) % ${size.providers}`)
  await copyOffer(`past cross join ${filler.numbers(3, 'rank')} where rank.n <= past.n % 3 and outcome != 'expired'`, {
    ...child('rank.n'),
    providerId: `case when rank.n = 0 then provider else ${rival} end`,
    status: "case when rank.n = 0 and outcome = 'completed' then 'accepted' else 'declined' end",
    price: 'price',
    total: 'price',
    createdAt: `at + (1 + rank.n) * ${MINUTE}`,
  })
  const copyMessage = await filler.copierOf('messages', ofJob)
  await copyMessage(`${pairs} where outcome = 'completed'`, {
    ...child('pair.n'),
    senderId: 'case when pair.n = 0 then provider else client end',
    sentAt: `at + ${10 * MINUTE}`,
  })
  const copyReview = await filler.copierOf('reviews')
  await copyReview(`${done} and (n % 3 > 0 or provider = '${cast.provider.id}')`, {
    ...child(0),
    clientId: 'client',
    providerId: 'provider',
    stars: oneOf('n', [5, 5, 5, 5, 4, 4, 2]),
    createdAt: `at + ${JOB}`,
  })
  const copyProof = await filler.copierOf('proofs')
  await copyProof(`${done} and n % 7 < 2`, { ...child(0), at: `at + ${30 * MINUTE}` })
  const copyQuestion = await filler.copierOf('questions')
  await copyQuestion(`${done} and n % 13 = 0`, { ...child(0), providerId: 'provider', askedAt: 'at' })
  const copyAmendment = await filler.copierOf('amendments')
  await copyAmendment(`${done} and n % 17 = 0`, { ...child(0), createdAt: 'at', decidedAt: 'at' })
  const copyReport = await filler.copierOf('reports')
  await copyReport(`${done} and n % 499 = 1`, {
    id: 'id',
    reporterId: 'client',
    accusedId: 'provider',
    accusedPhoneHash: 'provider',
    subjectId: 'provider',
    createdAt: 'at',
    resolvedAt: `at + ${JOB}`,
    resolvedBy: quoted(cast.moderator.id),
    verdict: "'{}'",
  })
}
