import { type FoundPlace, type Geocoder, type Point, SECOND } from '@cargo/domain'
import { isOnline } from '../../../data'
import { api } from '../../../session'
import { localGeocoder } from './localGeocoder'

/** How long to wait for the server before using the phone's offline answer. */
const PATIENCE_MS = 3 * SECOND
/** Wait longer when the offline answer is only a city, which is too vague for a driver. */
const EXTRA_PATIENCE_MS = 10 * SECOND

const serverGeocoder: Geocoder = {
  suggest: async (text, near) => (await api.suggestPlaces({ query: { text, lat: near?.lat, lng: near?.lng } })).items,
  reverse: (lat, lng) => api.reversePlace({ query: { lat, lng } }),
  eta: (from, to, vehicleKind) =>
    api.getRoute({ query: { fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng, vehicleKind } }),
}

async function within<Answer>(limitMs: number, answer: Promise<Answer>): Promise<Answer> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const tooSlow = new Promise<never>((_, reject) => {
    timer = setTimeout(reject, limitMs)
  })
  return Promise.race([answer, tooSlow]).finally(() => clearTimeout(timer))
}

async function ask<Answer>(
  question: (geocoder: Geocoder) => Promise<Answer>,
  isVague: (answer: Answer) => boolean = () => false,
): Promise<Answer> {
  if (!isOnline()) return question(localGeocoder)
  const fromServer = question(serverGeocoder)
  try {
    return await within(PATIENCE_MS, fromServer)
  } catch {
    const own = await question(localGeocoder).catch(() => fromServer)
    return isVague(own) ? within(EXTRA_PATIENCE_MS, fromServer).catch(() => own) : own
  }
}

const isCity = ({ kind }: FoundPlace): boolean => kind === 'city'

/** The server's answers, or the phone's own when the server is slow, refuses or is out of reach. */
export const geocoder: Geocoder = {
  suggest: (text, near) =>
    ask(
      (source) => source.suggest(text, near),
      (places) => places.every(isCity),
    ),
  reverse: (lat, lng) => ask((source) => source.reverse(lat, lng), isCity),
  eta: (from, to, vehicleKind) => ask((source) => source.eta(from, to, vehicleKind)),
}

/** The name of a point, or its coordinates where nothing can name it. */
export async function nameOf({ lat, lng }: Point): Promise<string> {
  const found: FoundPlace | null = await geocoder.reverse(lat, lng).catch(() => null)
  return found?.formatted ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
}
