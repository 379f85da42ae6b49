import type { FoundPlace } from '@cargo/domain'
import { useEffect, useEffectEvent, useState } from 'react'

const PAUSE_MS = 150

export interface Suggestions {
  /** Those for the previous text stay until the next arrive, so that the list does not flicker. */
  places: FoundPlace[]
  state: 'idle' | 'searching' | 'found' | 'failed'
}

export function useSuggestions(typed: string, search: (text: string) => Promise<FoundPlace[]>): Suggestions {
  const text = typed.trim()
  const [answer, setAnswer] = useState<{ text: string; places: FoundPlace[] | null }>({ text: '', places: [] })
  const searchFor = useEffectEvent(search)

  useEffect(() => {
    if (text === '') return
    let isWanted = true
    const timer = setTimeout(async () => {
      const places = await searchFor(text).catch(() => null)
      if (isWanted) setAnswer({ text, places })
    }, PAUSE_MS)
    return () => {
      isWanted = false
      clearTimeout(timer)
    }
  }, [text])

  if (text === '') return { places: [], state: 'idle' }
  if (answer.text !== text) return { places: answer.places ?? [], state: 'searching' }
  return { places: answer.places ?? [], state: answer.places ? 'found' : 'failed' }
}
