import { many, type Round } from './round'

/** These send a person's whole history. */
export const DOWNLOADS = ['GET /provider/earnings.csv', 'GET /me/export']

/** Each download alone, then again while someone else keeps calling, to show how long it makes others wait. */
export async function downloadHistory({ provider, client, size }: Round): Promise<void> {
  for (const route of DOWNLOADS) {
    await provider.download(route, { about: many(size.ownJobs, 'jobs') })
    let isDone = false
    async function keepCalling(): Promise<void> {
      while (!isDone) await client.call('GET /me', { about: `during ${route.slice(4)}` })
    }
    const download = provider.untimed().download(route)
    await Promise.all([download.finally(() => (isDone = true)), keepCalling()])
  }
}
