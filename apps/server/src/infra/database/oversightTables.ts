import type { AuditDetail, AuditEntry, Period, VehicleKind } from '@cargo/domain'
import type { Json } from './tables'

/** Each count is kept for its own kind and for all kinds together. */
export type KindOrAll = VehicleKind | 'all'

/** An entry holds only ids and codes, so that erasure has nothing to remove. */
export interface AuditRow {
  id: string
  at: number
  moderatorId: string
  action: AuditEntry['action']
  detail: AuditDetail | null
  userId: string | null
  /** The job's other side, in whose log the entry shows too. */
  otherUserId: string | null
  orderId: string | null
  /** Null for an action. Repeats of one view share it. */
  viewKey: string | null
}

interface DailyOrdersTable {
  kind: KindOrAll
  /** Days since 1970, by the pickup's calendar, on which the orders were posted. */
  day: number
  filled: number
  unfilled: number
  /** A histogram of the waits for a first offer. */
  waits: Json<number[]>
}

export interface UnmetPlace {
  period: Period
  cell: number
  kind: KindOrAll
}

export interface OversightTables {
  auditLog: AuditRow
  searchKeys: { key: string; userId: string }
  dailyOrders: DailyOrdersTable
  dailyTexts: { day: number; sent: number }
  unmetAreas: UnmetPlace & { count: number }
  /** When to take each order out of `unmetAreas` again. */
  unmetExpiries: UnmetPlace & { id: string; leavesAt: number }
}
