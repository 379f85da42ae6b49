import { useEffect, useState } from 'react'

const SETTLE_MS = 1500

/** False for a moment after `subject` changes, so that a double tap cannot hit the button that replaced the first. */
export function useSettled(subject: unknown): boolean {
  const [settled, setSettled] = useState(subject)
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [subject])
  return settled === subject
}
