/** What the service worker tells an open page. The worker imports this file, so it imports nothing itself. */
export interface WorkerMessage {
  event: 'received' | 'opened'
  push: { title: string; body: string; data: unknown }
}

/** When a push is clicked with no page open, the new page's address has this mark and then the push's data. */
export const OPENED_MARK = '#opened='
