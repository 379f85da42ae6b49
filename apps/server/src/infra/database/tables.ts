import type {
  DocumentType,
  Language,
  NotificationType,
  OfferStatus,
  OrderStatus,
  ProviderStatus,
  ReportSubject,
  Role,
  Route,
  VehicleKind,
} from '@cargo/domain'
import type { Generated, Kysely, Selectable } from 'kysely'
import type { AgreementTables } from './agreementTables'
import type { OversightTables } from './oversightTables'

// Times are milliseconds since 1970, and booleans are 0 or 1, on both databases.
export type Flag = 0 | 1
export const flag = (value: boolean): Flag => (value ? 1 : 0)

interface UsersTable {
  id: string
  phone: string | null
  phoneHash: string | null
  name: string
  photoId: string | null
  isClient: Flag
  isProvider: Flag
  activeRole: Role | null
  city: string
  language: Language
  /** JSON: the notification settings that the user has changed. */
  notifications: string
  createdAt: number
  deletionRequestedAt: number | null
  eraseAt: number | null
  /** From providers, of this user as a client. */
  clientStarSum: Generated<number>
  clientRatingCount: Generated<number>
  /** Whether `searchKeys` has been filled for them. */
  searchable: Generated<Flag>
}
export type UserRow = Selectable<UsersTable>

export interface SessionRow {
  id: string
  userId: string
  sessionHash: string
  sessionExpiresAt: number
  refreshHash: string
  refreshExpiresAt: number
  previousRefreshHash: string | null
  /** When the current tokens were first used, which proves that the device got them. */
  confirmedAt: number | null
  /** An Expo token, or with `webPushKeys` (JSON), a Web Push endpoint. */
  pushToken: string | null
  webPushKeys: string | null
}

export interface ProfileRow {
  userId: string
  vehicleKind: VehicleKind
  plate: string
  capacityKg: number
  /** JSON. */
  limits: string
  shiftRate: number
  tripRateFrom: number | null
  regionLat: number
  regionLng: number
  regionRadiusKm: number
  status: ProviderStatus
  revision: number
  rejectReason: string | null
  submittedAt: number | null
  online: Flag
  ratingAvg: number
  ratingCount: number
  priceAnswers: number
  priceKept: number
}

interface OrdersTable {
  id: string
  clientId: string
  version: Generated<number>
  revision: Generated<number>
  status: OrderStatus
  vehicleKind: VehicleKind
  pickupAddress: string
  pickupLat: number
  pickupLng: number
  dropoffAddress: string | null
  dropoffLat: number | null
  dropoffLng: number | null
  isBooking: Flag
  scheduledAt: number
  expiresAt: number
  description: string
  weightKg: number | null
  /** Null for an order priced by the trip. */
  shiftCount: number | null
  clientPrice: number | null
  currency: string
  timeZone: string
  /** JSON. */
  excludedProviderIds: string
  alertedCount: Generated<number>
  acceptedOfferId: string | null
  providerId: string | null
  /** As it was at acceptance. */
  plate: string | null
  agreedPrice: number | null
  agreedTotal: number | null
  cancelledBy: string | null
  cancelReason: string | null
  editedAt: number | null
  helpRequestedAt: number | null
  /** Null until that side asks for help, and empty if they gave no reason. */
  clientHelpReason: string | null
  providerHelpReason: string | null
  delayed: Generated<Flag>
  remindAt: number | null
  messageCount: Generated<number>
  clientUnread: Generated<number>
  providerUnread: Generated<number>
  createdAt: number
  acceptedAt: number | null
  endedAt: number | null
  /** Set on completion alone: the week that the job's earnings count in. */
  weekStart: string | null
  /** Set on completion alone: which jobs this one is like, for the price guide. */
  priceArea: string | null
  /** JSON, like `stops` and `includes`. */
  details: string
  stops: string
  includes: Generated<string>
  hourlyRate: number | null
  /** On confirmed days. */
  overtimeMinutes: Generated<number>
  arrivedAt: number | null
  handoverCode: string | null
  codeTries: Generated<number>
  shareToken: string | null
  clientStars: number | null
  clientRatedAt: number | null
  /** What the charts have counted: 0 nothing, 1 its posting, 2 its outcome too. */
  tally: Generated<number>
}
export type OrderRow = Selectable<OrdersTable>

export interface OfferRow {
  id: string
  orderId: string
  providerId: string
  price: number
  total: number
  currency: string
  isClientPrice: Flag
  isCounterPrice: Flag
  counterPrice: number | null
  counterDeclined: Flag
  counterCount: number
  /** JSON. */
  includes: string
  hourlyRate: number | null
  etaMin: number
  distanceKm: number
  etaSource: Route['source']
  status: OfferStatus
  createdAt: number
}

export interface MessageRow {
  id: string
  orderId: string
  senderId: string
  text: string
  key: string | null
  hidden: Flag
  sentAt: number
}

export interface ReviewRow {
  id: string
  orderId: string
  clientId: string
  providerId: string
  stars: number
  paidAsAgreed: Flag | null
  hidden: Flag
  text: string
  createdAt: number
  editedAt: number | null
}

export interface FileRow {
  id: string
  /** Null once the file is being removed. */
  ownerId: string | null
  contentType: string
  bytes: number
  /** When to remove it if nothing uses it. */
  checkAt: number | null
}

export interface PushRow {
  id: string
  sessionId: string
  orderId: string | null
  type: NotificationType
  /** JSON: the notification. */
  payload: string
  /** Lets browsers' pushes be found without reading a backlog of phones'. */
  forBrowser: Flag
  /** Lower goes first. */
  rank: number
  attempts: number
  /** Set while the push waits for its receipt, with the token that it went to. */
  ticketId: string | null
  sentTo: string | null
  dueAt: number
  expiresAt: number
}

export interface ReportRow {
  id: string
  reporterId: string
  accusedId: string
  /** Lets a suspension bar the number even after the account is deleted. */
  accusedPhoneHash: string
  subject: ReportSubject
  subjectId: string
  reason: string
  content: string
  createdAt: number
  resolvedAt: number | null
  resolvedBy: string | null
  /** JSON. */
  verdict: string | null
}

export interface Tables extends AgreementTables, OversightTables {
  secrets: { name: string; value: string }
  users: UsersTable
  sessions: SessionRow
  signInCodes: { phoneHash: string; codeHash: string; sentAt: number }
  signInEvents: {
    id: string
    kind: 'code' | 'wrongTry'
    phoneHash: string | null
    networkHash: string
    at: number
    tallied: Generated<Flag>
  }
  files: FileRow
  profiles: ProfileRow
  documents: { id: string; providerId: string; type: DocumentType; fileId: string; uploadedAt: number }
  locationPings: { providerId: string; orderId: string | null; lat: number; lng: number; at: number }
  orders: OrdersTable
  orderPhotos: { orderId: string; fileId: string; position: number }
  offers: OfferRow
  messages: MessageRow
  reviews: ReviewRow
  idempotencyKeys: { userId: string; key: string; requestHash: string; entityId: string; createdAt: number }
  pushOutbox: PushRow
  /** Providers, as a JSON list, who are still to hear of an order. */
  alertWaves: { id: string; orderId: string; providerIds: string }
  blocks: { blockerId: string; blockedId: string; knowsName: Flag; createdAt: number }
  reports: ReportRow
  reportPhotos: { reportId: string; fileId: string }
  suspensions: { phoneHash: string; userId: string; suspendedAt: number }
}

export type Database = Kysely<Tables>
