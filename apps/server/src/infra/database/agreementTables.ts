import type { AmendmentStatus, ProofType, ShiftStatus } from '@cargo/domain'

export interface QuestionRow {
  id: string
  orderId: string
  providerId: string
  text: string
  answer: string | null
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

export interface ShiftRow {
  orderId: string
  day: number
  revision: number
  status: ShiftStatus
  startedAt: number
  /** JSON, with ISO times. */
  breaks: string
  endedAt: number | null
  disputeReason: string | null
}

export interface ProofRow {
  id: string
  orderId: string
  type: ProofType
  fileId: string | null
  distanceKm: number | null
  at: number
}

export interface AgreementTables {
  questions: QuestionRow
  amendments: AmendmentRow
  shifts: ShiftRow
  proofs: ProofRow
  places: { id: string; userId: string; label: string; address: string; lat: number; lng: number }
  favourites: { userId: string; providerId: string }
}
