/** What the service worker tells an open page. The worker imports this file, so it imports nothing itself. */
export interface WorkerMessage {
  event: 'received' | 'opened'
  push: { title: string; body: string; data: unknown }
}

/** With no page open, a clicked push's data follows this in the address of a new one. */
export const OPENED_MARK = '#opened='
