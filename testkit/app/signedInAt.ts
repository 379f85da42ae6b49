import type { Point, Tokens } from '@cargo/domain'
import type { BrowserContextOptions } from '@playwright/test'

/** A small phone's browser, signed in, that shares its position. */
export const signedInAt = (origin: string, tokens: Tokens, { lat, lng }: Point): BrowserContextOptions => ({
  baseURL: origin,
  viewport: { width: 360, height: 740 },
  locale: 'en-US',
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
  storageState: {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'tokens', value: JSON.stringify(tokens) }] }],
  },
})
