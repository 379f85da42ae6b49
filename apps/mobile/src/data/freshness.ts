import type { Change } from '@cargo/domain'
import { type Freshness, idOf, type RefreshOn } from './resource'

type Refresh = () => Promise<unknown>

interface Watched {
  refreshOn: RefreshOn
  refreshers: Set<Refresh>
  state: 'idle' | 'fetching' | 'fetchAgain'
}

const watched = new Map<string, Watched>()

/** Registers data that is on a screen now. Anything else is fetched when a screen next shows it. */
export function watch(resource: Freshness, refresh: Refresh): () => void {
  const id = idOf(resource)
  const entry = watched.get(id) ?? { refreshOn: resource.refreshOn, refreshers: new Set(), state: 'idle' }
  watched.set(id, entry)
  entry.refreshers.add(refresh)
  return () => {
    entry.refreshers.delete(refresh)
    if (entry.refreshers.size === 0) watched.delete(id)
  }
}

/** A resource has one request at a time. A burst of changes costs two requests, and a slow reply is not discarded. */
async function refetch(entry: Watched): Promise<void> {
  if (entry.state !== 'idle') {
    entry.state = 'fetchAgain'
    return
  }
  entry.state = 'fetching'
  const [refresh] = entry.refreshers
  // The screen's own hook reports a failure.
  await refresh?.().catch(() => {})
  const again = entry.state !== 'fetching'
  entry.state = 'idle'
  if (again) await refetch(entry)
}

async function refetchWhere(matches: (refreshOn: RefreshOn) => boolean): Promise<void> {
  await Promise.all([...watched.values()].filter(({ refreshOn }) => matches(refreshOn)).map(refetch))
}

/** Fetches these resources again, where a screen shows them. */
export async function revalidate(...resources: Freshness[]): Promise<void> {
  await Promise.all(resources.flatMap((resource) => watched.get(idOf(resource)) ?? []).map(refetch))
}

/** Fetches again what a change on the server concerns. A change to the feed alone leaves the user's own lists be. */
export const revalidateChanged = ({ orderId, onlyFeed }: Change): Promise<void> =>
  refetchWhere((on) => (typeof on === 'object' ? on.order === orderId : on === 'anyChange' && !onlyFeed))

/** Fetches again everything that follows changes, for when some may have been missed. */
export const revalidateAll = (): Promise<void> => refetchWhere((on) => typeof on === 'object' || on === 'anyChange')
