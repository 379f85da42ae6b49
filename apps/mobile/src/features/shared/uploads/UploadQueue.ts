import { hasCode } from '@cargo/client'
import type { Upload } from '@cargo/domain'
import { errorMessage, i18n } from '../../../i18n'
import type { LocalFile } from '../../../platform/files/types'
import { api } from '../../../session'
import { createStore } from '../../../state/store'
import { prepareFile } from './prepareFile'

export const UPLOAD_STEPS = ['queued', 'preparing', 'sending', 'saving'] as const

export interface PendingUpload {
  id: number
  step: (typeof UPLOAD_STEPS)[number]
  failure: { message: string; canRetry: boolean } | null
  picked: LocalFile
  /** What the finished steps gave, so that a retry repeats none of them. */
  prepared?: LocalFile
  uploaded?: Upload
}

export interface UploadTarget {
  allowPdf: boolean
  onUploaded(upload: Upload): unknown
}

const isFileAtFault = (error: unknown): boolean =>
  hasCode(error, 'file_too_large', 'too_large', 'image_too_large', 'unsupported_file', 'damaged_file')

/** Uploads files one at a time, to fit a cheap phone's memory and a weak signal. */
export class UploadQueue {
  readonly pending = createStore<PendingUpload[]>([])
  private lastId = 0
  private lastRun: Promise<void> = Promise.resolve()

  constructor(private readonly target: () => UploadTarget) {}

  add(picked: LocalFile): void {
    const id = ++this.lastId
    // Clear earlier refusals, which the user has seen by now.
    const kept = this.pending.get().filter(({ failure }) => failure?.canRetry !== false)
    this.pending.set([...kept, { id, picked, step: 'queued', failure: null }])
    this.schedule(id)
  }

  retry(id: number): void {
    if (!this.find(id)?.failure?.canRetry) return
    this.update(id, { step: 'queued', failure: null })
    this.schedule(id)
  }

  /** Removes a file from the queue. If it is being uploaded, it will not be attached. */
  discard(id: number): void {
    this.pending.set(this.pending.get().filter((upload) => upload.id !== id))
  }

  private schedule(id: number): void {
    this.lastRun = this.lastRun
      .then(() => this.run(id))
      .catch((error) => this.update(id, { failure: { message: errorMessage(error), canRetry: !isFileAtFault(error) } }))
  }

  private async run(id: number): Promise<void> {
    const upload = this.find(id)
    if (!upload) return
    this.update(id, { step: 'preparing' })
    const prepared = upload.prepared ?? (await prepareFile(upload.picked, this.target().allowPdf))
    if (typeof prepared === 'string') {
      this.update(id, { failure: { message: i18n.t(prepared), canRetry: false } })
      return
    }
    if (!this.find(id)) return
    this.update(id, { step: 'sending', prepared })
    const uploaded = upload.uploaded ?? (await api.upload(prepared.blob))
    if (!this.find(id)) return
    this.update(id, { step: 'saving', uploaded })
    await this.target().onUploaded(uploaded)
    this.discard(id)
  }

  private find(id: number): PendingUpload | undefined {
    return this.pending.get().find((upload) => upload.id === id)
  }

  private update(id: number, changes: Partial<PendingUpload>): void {
    this.pending.set(this.pending.get().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)))
  }
}
