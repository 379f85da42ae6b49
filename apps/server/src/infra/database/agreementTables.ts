import type { AmendmentStatus, ProofType, ShiftStatus, ShiftTimes } from '@cargo/domain'
import type { Generated } from 'kysely'
import type { Flag, Json } from './tables'

export interface QuestionRow {
  id: string
  orderId: string
  providerId: string
  text: string
  answer: string | null
  earlierAnswer: string | null
  askedAt: number
  answeredAt: number | null
}

export interface AmendmentRow {
  id: string
  orderId: string
  proposedBy: 'client' | 'provider'
  price: number | null
  scheduledAt: number | null
  previousPrice: number
  previousScheduledAt: number
  reason: string
  status: AmendmentStatus
  createdAt: number
  decidedAt: number | null
}

interface ShiftsTable {
  orderId: string
  day: number
  revision: number
  status: ShiftStatus
  startedAt: number
  breaks: Json<ShiftTimes['breaks']>
  endedAt: number | null
  disputeReason: string | null
}

interface ProofsTable {
  id: string
  orderId: string
  type: ProofType
  fileId: string | null
  distanceKm: number | null
  at: number
  /** A photo that arrived after its stage. */
  late: Generated<Flag>
  /** By the provider's clock. */
  addedAt: number | null
}

export interface AgreementTables {
  questions: QuestionRow
  amendments: AmendmentRow
  shifts: ShiftsTable
  proofs: ProofsTable
  places: { id: string; userId: string; label: string; address: string; lat: number; lng: number; note: string }
  favourites: { userId: string; providerId: string }
}
