import { useState } from 'react'

export interface SeenRevision {
  revision: number
  /** The data changed while it was on screen, and the user has not acknowledged that. */
  isStale: boolean
  acknowledge(): void
}

/** The revision that the user has seen, to send with a decision. A live update never advances it. */
export function useSeenRevision(latest: number): SeenRevision {
  const [revision, setRevision] = useState(latest)
  return { revision, isStale: revision !== latest, acknowledge: () => setRevision(latest) }
}
