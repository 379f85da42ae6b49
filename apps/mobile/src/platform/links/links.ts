import type { Point } from '@cargo/domain'
import { Linking, Platform } from 'react-native'

/** Resolves to false when no app can open it. */
export const openLink = (url: string): Promise<boolean> =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  )

/** Resolves to false when no app can place a call. */
export const dial = (phone: string): Promise<boolean> => openLink(`tel:${phone.replace(/[^\d+]/g, '')}`)

/** Resolves to false when no app can show the way. */
export async function openNavigation({ lat, lng }: Point): Promise<boolean> {
  const place = `${lat.toFixed(6)},${lng.toFixed(6)}`
  const navigator = Platform.select({
    // Android offers every installed navigator for a geo: link.
    android: `geo:${place}?q=${place}`,
    ios: `maps://?daddr=${place}&dirflg=d`,
  })
  if (navigator && (await openLink(navigator))) return true
  return openLink(`https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=driving`)
}
