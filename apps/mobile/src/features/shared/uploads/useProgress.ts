import { useOnline } from '../../../data'
import { type QueuedFile, referenceTo } from './queuedFile'
import type { ShownFile } from './shownFile'

/** Marks the files that are among an outbox's unsent entries. */
export function useProgress<File extends ShownFile>(files: File[], unsent: QueuedFile[]): File[] {
  const isOnline = useOnline()
  function progressOf({ refusal, setback }: QueuedFile): ShownFile['progress'] {
    if (refusal) return 'failed'
    if (!isOnline) return 'waiting'
    return setback ? 'failed' : 'sending'
  }
  return files.map((file) => {
    const entry = unsent.find((queued) => referenceTo(queued) === file.url)
    return entry ? { ...file, progress: progressOf(entry) } : file
  })
}
