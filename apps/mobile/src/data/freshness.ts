/** A name, then what tells one copy from another. */
export type DataKey = readonly [name: string, ...details: unknown[]]

type Refresh = () => Promise<unknown>

interface Watched {
  key: DataKey
  refreshers: Set<Refresh>
  state: 'idle' | 'fetching' | 'fetchAgain'
}

/** Keys with these names go on with an order's id, and only news of that order concerns them. */
const ABOUT_ONE_ORDER = [
  'order',
  'offers',
  'messages',
  'questions',
  'offerVehicle',
  'offerReviews',
  'amendments',
  'shifts',
  'proof',
]

const watched = new Map<string, Watched>()

/** Registers data that is on a screen now. Anything else is fetched when a screen next shows it. */
export function watch(key: DataKey, refresh: Refresh): () => void {
  const id = JSON.stringify(key)
  const entry = watched.get(id) ?? { key, refreshers: new Set(), state: 'idle' }
  watched.set(id, entry)
  entry.refreshers.add(refresh)
  return () => {
    entry.refreshers.delete(refresh)
    if (entry.refreshers.size === 0) watched.delete(id)
  }
}

/** One request at a time for each key: a burst of news costs two, and a slow reply is never thrown away. */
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

async function refetchWhere(matches: (key: DataKey) => boolean): Promise<void> {
  await Promise.all([...watched.values()].filter(({ key }) => matches(key)).map(refetch))
}

/** Fetches again whatever is shown under keys that start like this; with no arguments, everything. */
export const revalidate = (...start: unknown[]): Promise<void> =>
  refetchWhere((key) => start.every((part, index) => part === key[index]))

/** For news that concerns none of the user's own lists. */
export const revalidateOrder = (orderId: string | null): Promise<void> =>
  refetchWhere(([name, id]) => ABOUT_ONE_ORDER.includes(name) && id === orderId)

/** The server said that an order changed, or with null, something else of this user's. */
export const revalidateChanged = (orderId: string | null): Promise<void> =>
  refetchWhere(([name, id]) => !ABOUT_ONE_ORDER.includes(name) || id === orderId)
