import type { Selectable } from 'kysely'
import type { Database, Tables } from '../../apps/server/src/infra/database/tables'
import type { Push } from '../../testkit/standIns'
import type { Entry } from '../history'
import type { Comparison } from '../people/View'

const TABLES = ['users', 'profiles', 'orders', 'offers', 'messages', 'reviews'] as const

export type Stored = { [Name in (typeof TABLES)[number]]: Selectable<Tables[Name]>[] }

/** Call it while the market is at rest. */
export async function readStored(db: Database): Promise<Stored> {
  const tables = TABLES.map(async (name) => [name, await db.selectFrom(name).selectAll().execute()])
  return Object.fromEntries(await Promise.all(tables))
}

/** All that the rules judge by. */
export interface Evidence {
  history: Entry[]
  stored: Stored
  /** What the address of each upload gives. */
  files: Map<string, string | null>
  pushes: Push[]
  comparisons: Comparison[]
  failures: string[]
  leastJobs: number
}

/** Returns a line for each breach. */
export type Rule = (evidence: Evidence) => string[]

export function groupBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key): (key: Key) => Row[] {
  const groups = new Map<Key, Row[]>()
  for (const row of rows) groups.get(keyOf(row))?.push(row) ?? groups.set(keyOf(row), [row])
  return (key) => groups.get(key) ?? []
}

/** The statuses after acceptance, in order. Written apart from the domain's, so that it checks them. */
export const stepsOf = ({ dropoffAddress }: Stored['orders'][number]): string[] => [
  'enRoute',
  'loading',
  ...(dropoffAddress === null ? [] : ['inTransit']),
  'completed',
]

export const isUnderWay = ({ status }: Stored['orders'][number]): boolean =>
  ['enRoute', 'loading', 'inTransit'].includes(status)

/** Whether the job keeps its provider off the map and from taking other jobs for "now". */
export const isOccupying = (order: Stored['orders'][number]): boolean =>
  isUnderWay(order) || (order.status === 'assigned' && !order.isBooking)
