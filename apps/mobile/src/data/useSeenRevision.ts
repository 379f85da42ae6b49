import { useState } from 'react'

export interface SeenRevision {
  revision: number
  /** It changed under the reader's eyes, and they have not said that they noticed. */
  isStale: boolean
  acknowledge(): void
}

/** The revision that a decision rests on. A live update never moves it, or it would vouch for what nobody read. */
export function useSeenRevision(latest: number): SeenRevision {
  const [revision, setRevision] = useState(latest)
  return { revision, isStale: revision !== latest, acknowledge: () => setRevision(latest) }
}
