import { Platform } from 'react-native'
import { attempt } from './attempt'
import { compactDocuments, inCaches, inDocuments } from './databases.native'
import { PERSONAL, REPLIES } from './prefixes'
import type { Cache } from './types'

/** What the server can give again: its replies, and the city's addresses. */
const COPIED = [REPLIES, `${PERSONAL}gazetteer`]

const isCopy = (key: string): boolean => COPIED.some((prefix) => key.startsWith(prefix))

/** Version 0.1.0 kept copies with the documents. One that does not fit in its new place is dropped. */
function moveOldCopies(): void {
  for (const key of inDocuments.keys().filter(isCopy)) {
    attempt(() => inCaches.set(key, inDocuments.get(key) ?? ''))
    inDocuments.remove(key)
  }
  compactDocuments()
}

function withCopiesApart(): Cache {
  attempt(moveOldCopies)
  const placeOf = (key: string): Cache => (isCopy(key) ? inCaches : inDocuments)
  return {
    get: (key) => placeOf(key).get(key),
    set: (key, value) => placeOf(key).set(key, value),
    remove: (key) => placeOf(key).remove(key),
    // Damaged copies must not hide the drafts.
    keys: () => [...inDocuments.keys(), ...(attempt(inCaches.keys) ?? [])],
  }
}

// iOS backs up the documents to iCloud. Android's backup is off, so there copies stay where a full disk spares them.
export const cache: Cache = Platform.OS === 'ios' ? withCopiesApart() : inDocuments
