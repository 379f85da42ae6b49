import { MINUTE, type Upload } from '@cargo/domain'
import { drafts } from '../../../data'
import { Outbox } from '../../../data/Outbox'
import { unsentFiles } from '../../../platform/files/unsentFiles'
import { reachable, whileSignedIn } from '../../../session'
import { useStore } from '../../../state/store'
import { keyIn, type QueuedFile, referenceTo, uploadedUrl, uploadOnce } from './queuedFile'

const OUTBOX = 'uploads/outbox'

interface Attachment extends QueuedFile {
  /** The address that its form took for sending. If the sending fails, the draft goes on naming the file by it. */
  takenAs?: string
}

const namesOf = (entry: Attachment): string[] => [referenceTo(entry), entry.takenAs ?? []].flat()

/** The files of forms. Each stays after its upload until its form is sent, since a draft may outlast the upload. */
export const attachments = new Outbox<Attachment>({
  name: OUTBOX,
  retryEveryMs: MINUTE,
  send: uploadOnce,
  isSent: (entry) => uploadedUrl(entry) !== null,
  onGone: unsentFiles.remove,
})

export const useUnsentAttachments = (): QueuedFile[] =>
  useStore(attachments.entries).filter((entry) => !uploadedUrl(entry))

/** Queues a file, and gives the value that a form holds in its place. */
export function attach(entry: QueuedFile): Upload {
  attachments.add(entry)
  return { url: referenceTo(entry), contentType: entry.key.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg' }
}

export function detach(url: string): void {
  const entry = entryOf(url)
  if (entry) attachments.discard(entry.key)
}

/** The outbox's key for a form's value. Null for a file that was saved earlier. */
export const keyOf = (url: string): string | null =>
  keyIn(url) ?? attachments.entries.get().find(({ takenAs }) => takenAs === url)?.key ?? null

function entryOf(url: string): QueuedFile | undefined {
  const key = keyOf(url)
  return key ? attachments.find(key) : undefined
}

/** What to send for a form's value, or null while the server lacks the file. */
export function sentUrl(url: string): string | null {
  if (!keyOf(url)) return url
  const entry = entryOf(url)
  return entry ? uploadedUrl(entry) : null
}

/** `sentUrl`, for a form that will hold it in place of `url`. */
export function takeSentUrl(url: string): string | null {
  const [key, takenAs] = [keyOf(url), sentUrl(url)]
  if (key && takenAs) attachments.update(key, { takenAs })
  return takenAs
}

function isUploading(url: string): boolean {
  const entry = entryOf(url)
  return entry !== undefined && !uploadedUrl(entry) && !entry.refusal && !entry.setback
}

/** Gives each file one more try, and waits until all have been uploaded or have failed, or the signal is lost. */
export function finishUploads(urls: () => string[]): Promise<void> {
  for (const key of urls().map(keyOf)) if (key) attachments.retry(key)
  return new Promise((resolve) => {
    const stops = [attachments.entries.subscribe(check), reachable.subscribe(check)]
    function check(): void {
      if (reachable.get() && urls().some(isUploading)) return
      for (const stop of stops) stop()
      resolve()
    }
    check()
  })
}

/** Discards the files that neither an open form nor a draft holds, since their forms were sent or abandoned. */
export function discardUnused(inOpenForms: string[] = []): void {
  for (const entry of attachments.entries.get()) {
    if (!namesOf(entry).some((url) => inOpenForms.includes(url) || drafts.mention(url, OUTBOX)))
      attachments.discard(entry.key)
  }
}

whileSignedIn(() => void discardUnused())
