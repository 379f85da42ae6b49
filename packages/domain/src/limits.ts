import { DAY, HOUR, MINUTE, SECOND } from './time'

export const LIMITS = {
  price: 10_000_000,
  weightKg: 2_000_000,
  shifts: 10,
  orderPhotos: 5,
  orderEdits: 50,
  openOrders: 20,
  offersPerProviderPerOrder: 20,
  messagesPerOrder: 5000,
  documents: 20,
  fileBytes: 10 * 1024 * 1024,
  storedBytesPerUser: 1024 * 1024 * 1024,
  pingsPerBatch: 1000,
  pageSize: 200,
  description: { min: 10, max: 500 },
  review: { max: 1000 },
  message: { max: 2000 },
  reason: { max: 500 },
  regionRadiusKm: { min: 5, max: 100 },
  nearbyKm: 15,
  nearbyMarkers: 200,
} as const

export const TIMES = {
  codeLifetime: 5 * MINUTE,
  codeResend: MINUTE,
  scheduleAhead: 30 * DAY,
  /** How far in the past a start may be: forms take time to fill and clocks differ. */
  scheduleGrace: 5 * MINUTE,
  immediateOrderLifetime: DAY,
  bookingLifetimeAfterStart: 2 * HOUR,
  noOfferPrompt: 30 * MINUTE,
  reminder: HOUR,
  trip: 3 * HOUR,
  shift: 8 * HOUR,
  contactAfterEnd: DAY,
  reviewEdit: 7 * DAY,
  pingInterval: 10 * SECOND,
  markerLifetime: 2 * MINUTE,
  pollInterval: 15 * SECOND,
} as const
