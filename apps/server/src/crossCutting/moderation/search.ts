import { type FoundPerson, plainDigits, plateKey, type SearchResults } from '@cargo/domain'
import { sql } from 'kysely'
import { type CountryCode, getCountryCallingCode } from 'libphonenumber-js/max'

import type { Database } from '../../infra/database/tables'
import { nameKeysIn, plateKeyIn } from '../../records/people/searchKeys'
import type { Context } from '../../services/context'
import { accountView } from './accountView'
import { loadOrderBriefs } from './orderBriefs'

const MOST_PEOPLE = 20
/** A key that this many people share is common, and counting them stops. */
const COMMON = 500
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/

// Spelled as in the indexes `usersByPhoneEnd` and `ordersByNumber`, which a query can use only then.
const phoneEnd = sql<string>`substr("phone", length("phone") - 3)`
const orderNumber = sql<string>`substr("id", 29)`

type Lookup = { execute(): Promise<{ id: string }[]> }

/** The international forms that these digits could begin. At home, 8 or 0 is dialled in place of the country. */
function phoneBeginnings(digits: string, countries: CountryCode[]): string[] {
  const codes = countries.length > 0 ? countries.map((country) => getCountryCallingCode(country)) : ['7']
  const local = codes.flatMap((code) => [code + digits.replace(/^[08]/, ''), code + digits])
  return [...new Set([digits.replace(/^00/, ''), ...local])].map((number) => `+${number}`)
}

function byPhone({ db, settings, hash }: Context, typed: string): Lookup[] {
  const digits = typed.replace(/\D/g, '')
  if (digits.length < 4 || /\p{L}/u.test(typed.replace(/^tel:/i, ''))) return []
  const users = db
    .selectFrom('users')
    .select('id')
    .limit(MOST_PEOPLE + 1)
  const beginnings = phoneBeginnings(digits, settings.PHONE_COUNTRIES)
  const end = digits.length > 9 ? digits.replace(/^0+/, '').slice(-10) : digits
  const hashes = beginnings.map((phone) => hash('phone', phone))
  return [
    users.where(phoneEnd, '=', digits.slice(-4)).where('phone', 'like', `%${end}`).orderBy('id', 'desc'),
    ...beginnings.map((start) =>
      users.where('phone', '>=', start).where('phone', '<=', start.padEnd(17, '9')).orderBy('phone'),
    ),
    // Someone who deleted a suspended account can be found only by the hash of their number.
    db.selectFrom('suspensions').select('userId as id').where('phoneHash', 'in', hashes),
  ]
}

/** The search walks the first key's people, and a common name with a mistyped surname would walk them all. */
async function rarestFirst(db: Database, keys: string[]): Promise<string[]> {
  if (keys.length < 2) return keys
  const sizes = new Map<string, number>()
  for (const key of keys) {
    const filed = db.selectFrom('searchKeys').select('key').where('key', '=', key).limit(COMMON).as('filed')
    const { size } = await db.selectFrom(filed).select(sql<number>`count(*)`.as('size')).executeTakeFirstOrThrow()
    sizes.set(key, size)
  }
  return keys.toSorted((a, b) => (sizes.get(a) ?? 0) - (sizes.get(b) ?? 0) || b.length - a.length)
}

function byKeys(db: Database, [first, ...others]: string[]): Lookup[] {
  if (!first) return []
  let filed = db.selectFrom('searchKeys as filed').select('filed.userId as id').where('filed.key', '=', first)
  for (const key of others) {
    filed = filed.where(({ exists, selectFrom }) =>
      exists(selectFrom('searchKeys').select('key').where('key', '=', key).whereRef('userId', '=', 'filed.userId')),
    )
  }
  return [filed.orderBy('filed.userId', 'desc').limit(MOST_PEOPLE + 1)]
}

async function loadPeople(db: Database, ids: string[]): Promise<FoundPerson[]> {
  if (ids.length === 0) return []
  const rows = await db
    .selectFrom('users')
    .leftJoin('profiles', 'profiles.userId', 'users.id')
    .leftJoin('suspensions as ofNumber', 'ofNumber.phoneHash', 'users.phoneHash')
    .leftJoin('suspensions as ofAccount', 'ofAccount.userId', 'users.id')
    .select(['id', 'name', 'phone', 'vehicleKind', 'plate'])
    .select(({ fn }) => fn.coalesce('ofNumber.suspendedAt', 'ofAccount.suspendedAt').as('suspendedAt'))
    .where('id', 'in', ids)
    .execute()
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ id, name, phone, vehicleKind, plate, suspendedAt }) => ({
      ...accountView(id, name, phone),
      vehicle: phone && vehicleKind && plate ? { kind: vehicleKind, plate } : null,
      suspended: suspendedAt !== null,
    }))
}

/** Takes the number as it is read out or pasted, also inside a link or a receipt's file name. */
function orderNumberIn(text: string): string | undefined {
  const bare = text.replace(/\.pdf$/i, '').replace(/^(order|receipt|заказ|тапсырыс)?[\s-]*(№|#|no\.?)?/i, '')
  const number = UUID.exec(text.toLowerCase())?.[0].slice(-8) ?? plateKey(plainDigits(bare)).replace(/O/g, '0')
  return /^[0-9a-f]{8}$/i.test(number) ? number.toLowerCase() : undefined
}

/** Tries every reading of the text, since "2345" can be the end of a phone number or a part of a plate. */
export async function searchMarket(context: Context, text: string): Promise<SearchResults> {
  const { db } = context
  const typed = plainDigits(text)
  const names = await Promise.all(nameKeysIn(typed).map((keys) => rarestFirst(db, keys)))
  const lookups = [
    ...byKeys(db, [plateKeyIn(typed)]),
    ...byPhone(context, typed),
    ...names.flatMap((keys) => byKeys(db, keys)),
  ]
  const hits = await Promise.all(lookups.map((lookup) => lookup.execute()))
  const ids = [...new Set(hits.flat().map(({ id }) => id))]
  const number = orderNumberIn(text)
  return {
    people: await loadPeople(db, ids.slice(0, MOST_PEOPLE)),
    hasMorePeople: ids.length > MOST_PEOPLE,
    orders: number ? await loadOrderBriefs(context, (all) => all.where(orderNumber, '=', number)) : [],
  }
}
