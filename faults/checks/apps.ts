import { blur, contract, type Point } from '@cargo/domain'
import type { Crowd } from '../people/Crowd'
import type { Comparison } from '../people/View'
import { isOccupying, type Stored } from './evidence'

/** Compares what an app shows with the truth, without changing the app's state. */
export type Probe = () => Comparison | Promise<Comparison>

const place = ({ lat, lng }: Point): string => `${lat.toFixed(4)} ${lng.toFixed(4)}`

const marker = (shiftRate: number, point: Point, ratingCount: number): string =>
  `${shiftRate} at ${place(blur(point))} with ${ratingCount} reviews`

/** What the map should show, by the database and the providers' phones. A server's memory could be wrong too. */
function trueMap({ providers }: Crowd, stored: Stored): string[] {
  const busy = new Set(stored.orders.filter(isOccupying).map(({ providerId }) => providerId))
  return providers.flatMap(({ id, shiftRate, position }) => {
    const profile = stored.profiles.find(({ userId }) => userId === id)
    return profile?.online && !busy.has(id) ? marker(shiftRate, position, profile.ratingCount) : []
  })
}

/** Everything that the apps show, for a market at rest. */
export function appProbes(crowd: Crowd, stored: Stored): Probe[] {
  const map = trueMap(crowd, stored)
  const views = crowd.traders.flatMap(({ app }): Probe[] => [
    () => ({ what: 'a socket', shown: app.realtime.connected, truth: true }),
    ...app.views.map((view) => () => view.compare()),
  ])
  const maps = crowd.clients.map(
    (client): Probe =>
      () => {
        const shown = client.markers.map((one) => marker(one.shiftRate, one, one.ratingCount))
        const without = (these: string[], those: string[]): string[] => these.filter((one) => !those.includes(one))
        const repeated = shown.filter((one, index) => shown.indexOf(one) !== index)
        return { what: 'the live map', shown: [...without(shown, map), ...repeated], truth: without(map, shown) }
      },
  )
  const vehicles = crowd.clients.flatMap(({ app }) =>
    [...app.screens].map(
      ([id, screen]): Probe =>
        () => {
          const { providerId, position } = screen.tracking ?? {}
          const provider = crowd.providers.find((one) => one.id === providerId)
          return {
            what: `the vehicle of ${id}`,
            shown: position && place(position),
            truth: provider && place(provider.position),
          }
        },
    ),
  )
  return [...views, ...maps, ...vehicles]
}

/** Asks each server directly, since each remembers sessions. */
export const endedSessionProbes = (serverUrls: string[], sessionTokens: string[]): Probe[] =>
  serverUrls.flatMap((url) =>
    sessionTokens.map((token) => async () => {
      const headers = { authorization: `Bearer ${token}` }
      const response = await fetch(url + contract.listOrders.path, { headers }).catch(() => null)
      await response?.body?.cancel()
      return { what: 'an ended session', shown: response?.status, truth: 401 }
    }),
  )
