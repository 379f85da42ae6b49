import type {
  Directions,
  DocumentType,
  Inclusion,
  JobDetails,
  Language,
  Notification,
  NotificationSettings,
  NotificationType,
  OfferStatus,
  OrderStatus,
  ProviderStatus,
  ReportSubject,
  Role,
  Route,
  Stop,
  VehicleKind,
  VehicleLimits,
  Verdict,
  WebPushSubscription,
} from '@cargo/domain'
import type { Generated, Kysely } from 'kysely'
import type { AgreementTables } from './agreementTables'
import type { OversightTables } from './oversightTables'

// Times are milliseconds since 1970, and booleans are 0 or 1, on both databases.
export type Flag = 0 | 1
/** A text column that holds this value as JSON. The property exists only for the compiler. */
export type Json<Value> = string & { readonly parsed?: Value }

interface UsersTable {
  id: string
  /** Null once the account is deleted. */
  phone: string | null
  phoneHash: string | null
  name: string
  /** The last name that a moderator took away. */
  removedName: string | null
  photoId: string | null
  isClient: Flag
  isProvider: Flag
  activeRole: Role | null
  city: string
  language: Language
  /** The settings that the user has changed. */
  notifications: Json<Partial<NotificationSettings>>
  createdAt: number
  deletionRequestedAt: number | null
  eraseAt: number | null
  /** The ratings that providers have given this user as a client. */
  clientStarSum: Generated<number>
  clientRatingCount: Generated<number>
  /** Whether `searchKeys` has been filled for them. */
  searchable: Generated<Flag>
}

interface SessionsTable {
  id: string
  userId: string
  sessionHash: string
  sessionExpiresAt: number
  refreshHash: string
  refreshExpiresAt: number
  previousRefreshHash: string | null
  /** When the current tokens were first used, which proves that the device got them. */
  confirmedAt: number | null
  /** An Expo token, or with `webPushKeys`, a Web Push endpoint. */
  pushToken: string | null
  webPushKeys: Json<WebPushSubscription['keys']> | null
}

interface ProfilesTable {
  userId: string
  vehicleKind: VehicleKind
  plate: string
  capacityKg: number
  limits: Json<VehicleLimits>
  shiftRate: number
  tripRateFrom: number | null
  regionLat: number
  regionLng: number
  regionRadiusKm: number
  status: ProviderStatus
  revision: number
  /** The latest, which is kept until an approval. */
  rejectReason: string | null
  submittedAt: number | null
  online: Flag
  ratingAvg: number
  ratingCount: number
  priceAnswers: number
  priceKept: number
}

interface DocumentsTable {
  id: string
  providerId: string
  type: DocumentType
  fileId: string
  uploadedAt: number
  /** Null until it goes to the moderators. */
  sentFor: VehicleKind | null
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
  pickupDirections: Generated<Json<Partial<Directions>>>
  dropoffAddress: string | null
  dropoffLat: number | null
  dropoffLng: number | null
  dropoffDirections: Generated<Json<Partial<Directions>>>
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
  excludedProviderIds: Json<string[]>
  alertedCount: Generated<number>
  acceptedOfferId: string | null
  providerId: string | null
  /** The provider's plate when the offer was accepted. */
  plate: string | null
  agreedPrice: number | null
  agreedTotal: number | null
  /** The provider or a moderator. Jobs from before this column name only a moderator. */
  completedBy: string | null
  cancelledBy: string | null
  cancelReason: string | null
  editedAt: number | null
  /** Since when it has needed a moderator, after a call for help or a suspension. */
  helpRequestedAt: number | null
  clientHelpAt: number | null
  providerHelpAt: number | null
  /** Null until that side asks for help, and empty if they gave no reason. */
  clientHelpReason: string | null
  providerHelpReason: string | null
  delayed: Generated<Flag>
  /** When the moderators were last told that it is overdue. */
  overdueAlertedAt: number | null
  remindAt: number | null
  /** When a hire shares its provider's position. See `SharingWindow`. */
  sharedFrom: Generated<number>
  sharedUntil: number | null
  roamsUntil: Generated<number>
  /** Someone else ended the order, and that side has not looked at it since. */
  clientUnseen: Generated<Flag>
  providerUnseen: Generated<Flag>
  messageCount: Generated<number>
  clientUnread: Generated<number>
  providerUnread: Generated<number>
  createdAt: number
  acceptedAt: number | null
  /** A job's `plannedEnd`, which SQL cannot work out. `saveOrder` keeps it. */
  plannedEndAt: number | null
  endedAt: number | null
  /** Set only on completion: the week that the job's earnings count in. */
  weekStart: string | null
  /** Set only on completion: the key under which the price guide groups similar jobs. */
  priceArea: string | null
  details: Json<JobDetails>
  stops: Json<Stop[]>
  includes: Generated<Json<Inclusion[]>>
  hourlyRate: number | null
  /** The overtime of the shifts that the client has confirmed. */
  overtimeMinutes: Generated<number>
  arrivedAt: number | null
  handoverCode: string | null
  codeTries: Generated<number>
  /** The wrong tries at the current code. Sending one again costs no further try. */
  wrongCodes: Generated<Json<string[]>>
  /** A new day's revisions start above this, so that an answer to a removed day never fits it. */
  removedShiftRevision: Generated<number>
  shareToken: string | null
  clientStars: number | null
  clientRatedAt: number | null
  /** Whether the charts' totals hold it, which they do only once it is no longer open. */
  tallied: Generated<Flag>
}

interface OffersTable {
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
  includes: Json<Inclusion[]>
  hourlyRate: number | null
  etaMin: number | null
  distanceKm: number | null
  etaSource: Route['source'] | null
  noRoadFits: Flag
  status: OfferStatus
  createdAt: number
}

interface MessagesTable {
  id: string
  orderId: string
  senderId: string
  text: string
  key: string | null
  hidden: Flag
  sentAt: number
}

interface ReviewsTable {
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

interface PushOutboxTable {
  id: string
  sessionId: string
  orderId: string | null
  type: NotificationType
  payload: Json<Notification>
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

interface ReportsTable {
  id: string
  reporterId: string
  accusedId: string
  /** Lets a suspension bar the number even after the account is deleted. */
  accusedPhoneHash: string
  subject: ReportSubject
  subjectId: string
  /** The order on which it happened. */
  orderId: string | null
  reason: string
  content: string
  createdAt: number
  resolvedAt: number | null
  resolvedBy: string | null
  verdict: Json<Verdict> | null
}

export interface Tables extends AgreementTables, OversightTables {
  secrets: { name: string; value: string }
  users: UsersTable
  sessions: SessionsTable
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
  profiles: ProfilesTable
  documents: DocumentsTable
  locationPings: { providerId: string; orderId: string | null; lat: number; lng: number; at: number }
  orders: OrdersTable
  orderPhotos: { orderId: string; fileId: string; position: number }
  offers: OffersTable
  messages: MessagesTable
  reviews: ReviewsTable
  idempotencyKeys: { userId: string; key: string; requestHash: string; entityId: string; createdAt: number }
  pushOutbox: PushOutboxTable
  /** Providers who are still to hear of an order. */
  alertWaves: { id: string; orderId: string; providerIds: Json<string[]> }
  blocks: { blockerId: string; blockedId: string; knowsName: Flag; createdAt: number }
  reports: ReportsTable
  reportPhotos: { reportId: string; fileId: string }
  suspensions: { phoneHash: string; userId: string; suspendedAt: number }
}

export type Database = Kysely<Tables>
