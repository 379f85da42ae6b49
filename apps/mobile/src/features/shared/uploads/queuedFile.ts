import { hasCode, newIdempotencyKey } from '@cargo/client'
import { DAY, LIMITS, TIMES, type Upload } from '@cargo/domain'
import { type Outbox, type Queued, Undeliverable } from '../../../data/Outbox'
import { errorMessage, i18n } from '../../../i18n'
import type { LocalFile } from '../../../platform/files/types'
import { unsentFiles } from '../../../platform/files/unsentFiles'
import { api } from '../../../session'
import { serverNow } from '../../../state/clock'
import { type CheckedFile, shrinkPhoto } from './checkFile'

/** An outbox's entry for a file. Its bytes are in `unsentFiles`, under its key. */
export interface QueuedFile extends Queued {
  needsShrinking: boolean
  upload?: { url: string; at: number }
}

const SCHEME = 'unsent:'

/** Stands for a queued file wherever the address of an upload would. */
export const referenceTo = ({ key }: Queued): string => SCHEME + key

/** Null for the address of an upload. */
export const keyIn = (url: string): string | null => (url.startsWith(SCHEME) ? url.slice(SCHEME.length) : null)

/** Keeps the bytes, and gives the entry to queue. */
export async function holdFile({ file, isPdf, needsShrinking }: CheckedFile): Promise<QueuedFile> {
  // iOS's reader tells a PDF by its ending.
  const key = `${newIdempotencyKey()}${isPdf ? '.pdf' : '.jpg'}`
  await unsentFiles.put(key, file)
  return { key, needsShrinking }
}

export async function heldFile(key: string): Promise<LocalFile> {
  const file = await unsentFiles.get(key)
  if (!file) throw new Undeliverable(i18n.t('uploads.unreadable'))
  return file
}

/** Null until the file is uploaded, and again shortly before the server would remove it as unused. */
export const uploadedUrl = ({ upload }: QueuedFile): string | null =>
  upload && serverNow() - upload.at < TIMES.unusedUpload - DAY ? upload.url : null

function blameFile(error: unknown): never {
  const isAtFault = hasCode(
    error,
    'file_too_large',
    'too_large',
    'image_too_large',
    'unsupported_file',
    'damaged_file',
    'locked_file',
  )
  throw isAtFault ? new Undeliverable(errorMessage(error)) : error
}

type FileOutbox = Pick<Outbox<QueuedFile>, 'find' | 'update'>

async function upload({ key, needsShrinking }: QueuedFile, outbox: FileOutbox): Promise<Upload> {
  const shrunk = needsShrinking && (await shrinkPhoto(await heldFile(key)))
  if (shrunk && outbox.find(key)) {
    await unsentFiles.put(key, shrunk)
    outbox.update(key, { needsShrinking: false })
  }
  // The server may decode a photo that this device cannot, and otherwise says what is wrong with it.
  const { size, blob } = await heldFile(key)
  if (size > LIMITS.fileBytes) throw new Undeliverable(i18n.t('problem.file_too_large'))
  return api.upload(blob).catch(blameFile)
}

/** The file's address on the server, or null if it was discarded meanwhile. No finished step is repeated. */
export async function uploadOnce(entry: QueuedFile, outbox: FileOutbox): Promise<string | null> {
  const url = uploadedUrl(entry) ?? (await upload(entry, outbox)).url
  const latest = outbox.find(entry.key)
  if (!latest) return null
  // Of two tabs that sent the same file, both go on with the first one's copy.
  const first = uploadedUrl(latest)
  if (!first) outbox.update(entry.key, { upload: { url, at: serverNow() } })
  return first ?? url
}
