import { DAY, HOUR, VEHICLE_KINDS } from '@cargo/domain'
import { cellOf } from '../../../apps/server/src/crossCutting/moderation/figures/unmetDemand'
import { found } from '../../../apps/server/src/infra/refusal'
import { hashToken } from '../../../apps/server/src/market/accounts/sessions'
import { priceAreaOf } from '../../../apps/server/src/market/priceGuide/priceArea'
import { loadOrderRow } from '../../../apps/server/src/records/orders/orders'
import { keysOfPerson } from '../../../apps/server/src/records/people/searchKeys'
import { type Cast, HERE, ORDER } from '../cast'
import { childId, type Filler, type Kind, oneOf, person, personId, quoted } from './Filler'
import { CROWDED_PER_ROUND, type Size } from './sizes'

const KINDS = [ORDER.vehicleKind, ...VEHICLE_KINDS.filter((kind) => kind !== ORDER.vehicleKind)]
const SPOTS_PER_TRADE = 12
const FIRST_NAMES = ['Aidar', 'Bolat', 'Dana', 'Erlan', 'Irina', 'Marat', 'Olga', 'Айгуль', 'Сергей', 'Нурлан', 'Әлия']
const LAST_NAMES = ['Abenov', 'Ivanov', 'Kim', 'Omarov', 'Petrenko', 'Ахметов', 'Смирнов']
const NAMES = FIRST_NAMES.flatMap((first) => LAST_NAMES.map((last) => `${first} ${last}`))
const PLATES = Array.from({ length: 300 }, (_, n) => `${100 + n} KZA 02`)

/** Spot numbers that are this far apart have the same city and kind of vehicle. Spot 0 is the cast's. */
export const tradesOf = ({ cities }: Size): number => cities * KINDS.length

/** SQL that joins the spot of the `n`th provider or order. */
export const atSpot = (n: string, size: Size): string =>
  `join spots on spots.n = (${n}) % ${tradesOf(size) * SPOTS_PER_TRADE}`

/** The session token of the `n`th person of a kind. Only those whom a round needs have one. */
export const tokenOf = (kind: Kind, n: number): string => `${kind}-${n}`

/** Cities lie along one parallel, the hardest case for an index on latitude. */
async function addSpots(filler: Filler, { job }: Cast, size: Size): Promise<void> {
  const order = found(await loadOrderRow(filler.db, job.id))
  const spots = Array.from({ length: tradesOf(size) * SPOTS_PER_TRADE }, (_, n) => {
    const vehicleKind = KINDS[n % KINDS.length] ?? ORDER.vehicleKind
    const city = Math.floor(n / KINDS.length) % size.cities
    const [pickupLat, pickupLng] = [HERE.lat + Math.sin(n) / 20, HERE.lng - city + Math.cos(n * 3) / 20]
    return [
      vehicleKind,
      pickupLat,
      pickupLng,
      priceAreaOf({ ...order, vehicleKind, pickupLat, pickupLng }),
      cellOf(pickupLat, pickupLng),
    ]
  })
  await filler.lookUp('spots', 'kind text, lat double precision, lng double precision, area text, cell integer', spots)
}

async function addAccounts(filler: Filler, cast: Cast, counts: Record<Kind, number>, now: number): Promise<void> {
  const copySession = await filler.copierOf('sessions')
  for (const [index, kind] of (Object.keys(counts) as Kind[]).entries()) {
    const copyUser = await filler.copierOf('users', `id = '${(kind === 'client' ? cast.client : cast.provider).id}'`)
    const [everyone, id] = [filler.numbers(counts[kind]), person(kind, 'n')]
    await copyUser(everyone, {
      id,
      name: oneOf('n', NAMES),
      searchable: 1,
      phone: `'+770${5 + index}' || (1000000 + n)`,
      phoneHash: id,
      createdAt: `${now} - n * ${730 * DAY} / ${counts[kind]}`,
    })
    if (kind === 'suspended')
      await filler.insert('suspensions', everyone, { phoneHash: id, userId: id, suspendedAt: now })
    else {
      const pushToken = `'ExponentPushToken[' || ${id} || ']'`
      await copySession(everyone, { id, userId: id, sessionHash: id, refreshHash: id, pushToken })
    }
  }
}

async function addVehicles(filler: Filler, size: Size, counts: Record<Kind, number>, now: number): Promise<void> {
  const copyProfile = await filler.copierOf('profiles')
  const copyFile = await filler.copierOf('files')
  const documents = await filler.db.selectFrom('documents').select('type').execute()
  for (const kind of ['provider', 'applicant'] as const) {
    const everyone = `${filler.numbers(counts[kind])} ${atSpot('numbers.n', size)}`
    const id = person(kind, 'numbers.n')
    await copyProfile(everyone, {
      userId: id,
      plate: oneOf('numbers.n', PLATES),
      vehicleKind: 'kind',
      regionLat: 'lat',
      regionLng: 'lng',
      ...(kind === 'applicant' && { status: "'pending'", online: 0 }),
    })
    for (const [tag, { type }] of documents.entries()) {
      const fileId = childId(id, tag)
      await copyFile(everyone, { id: fileId, ownerId: id, checkAt: 'null' })
      await filler.insert('documents', everyone, {
        id: fileId,
        providerId: id,
        type: quoted(type),
        fileId,
        uploadedAt: now,
      })
    }
    // Dated ahead, so that the markers stay on the map without pings.
    if (kind === 'provider')
      await filler.insert('locationPings', everyone, { providerId: id, lat: 'lat', lng: 'lng', at: now + HOUR })
  }
}

/** Files everyone under their name and plate, as the moderators' search expects. */
async function addSearchKeys(filler: Filler): Promise<void> {
  await filler.lookUp('keys', 'word text, key text', [
    ...NAMES.flatMap((name) => keysOfPerson(name, null).map((key) => [name, key])),
    ...PLATES.flatMap((plate) => keysOfPerson('', plate).map((key) => [plate, key])),
  ])
  await filler.insert('searchKeys', 'users join keys on word = name order by 1, 2', { key: 'key', userId: 'id' })
  await filler.insert('searchKeys', 'profiles join keys on word = plate order by 1, 2', {
    key: 'key',
    userId: '"userId"',
  })
}

export async function addPeople(filler: Filler, cast: Cast, size: Size, now: number): Promise<void> {
  const { providers, clients, listed, rounds } = size
  const counts = { provider: providers, client: clients, applicant: listed + rounds, suspended: listed }
  await addSpots(filler, cast, size)
  await addAccounts(filler, cast, counts, now)
  await addVehicles(filler, size, counts, now)
  await addSearchKeys(filler)
  for (const kind of ['client', 'provider'] as const) {
    for (let n = 0; n < rounds * CROWDED_PER_ROUND; n++) {
      const session = filler.db.updateTable('sessions').where('id', '=', personId(kind, n))
      await session.set({ sessionHash: hashToken(tokenOf(kind, n)) }).execute()
    }
  }

  const few = filler.numbers(listed)
  const userId = quoted(cast.client.id)
  await filler.insert('favourites', few, { userId, providerId: person('provider', 'n') })
  await filler.insert('blocks', few, {
    blockerId: userId,
    blockedId: person('suspended', 'n'),
    knowsName: 1,
    createdAt: now,
  })
  await filler.insert('places', filler.numbers(listed - 1), {
    ...HERE,
    id: filler.idAt(`${now} - n`, 'n'),
    userId,
    label: "'Site ' || n",
    address: quoted(ORDER.pickup.address),
  })
}
