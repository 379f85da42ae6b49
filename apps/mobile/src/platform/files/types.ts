import type { ReactNode } from 'react'

export type FileOrigin = 'camera' | 'gallery' | 'documents'

export type ExportType = 'application/json' | 'application/pdf' | 'text/csv'

export interface LocalFile {
  uri: string
  size: number
  /** What a multipart form takes. */
  blob: Blob
}

export interface PickRequest {
  origin: FileOrigin
  allowPdf: boolean
  limit: number
}

/** Empty when the user backs out. */
export type Picked = LocalFile[] | 'cameraRefused'

export interface PhotoTarget {
  longestSide: number
  /** JPEG quality, from 0 to 1. */
  quality: number
}

export interface Files {
  /** Where a file can come from here. */
  origins(allowPdf: boolean): FileOrigin[]
  pick(request: PickRequest): Promise<Picked>
  /** What was picked after the system had closed the app's screens. It may restart the app. Null in a browser. */
  recoverPick: ((startedAt: number) => Promise<LocalFile[] | 'restarting'>) | null
  /** An upright JPEG within the target. Rejects for anything that this device cannot decode. */
  shrink(file: LocalFile, target: PhotoTarget): Promise<LocalFile>
  /** The first bytes, which tell the type. */
  readStart(file: LocalFile, length: number): Promise<Uint8Array>
  /** The address of a download that `keep` holds. */
  find(name: string): string | null
  keep(name: string, bytes: ArrayBuffer, contentType: string): string
  /** Removes every download, and the copies that picking and shrinking left. */
  forgetAll(): void
  /** Opens a kept PDF in the system's reader. */
  openPdf(uri: string): Promise<void>
  /** Hands the user a file to keep: a download in a browser, the share sheet on a phone. */
  exportFile(name: string, content: string | Uint8Array<ArrayBuffer>, type: ExportType): Promise<void>
}

export interface InlinePdfProps {
  uri: string
  label: string
  /** Shown where a PDF cannot be drawn inside the app. */
  fallback: ReactNode
}

/** Picked files that the server does not have yet. They outlive a restart. */
export interface UnsentFiles {
  /** Takes the file over, in place of any other of that name. It resolves once the bytes are stored. */
  put(name: string, file: LocalFile): Promise<void>
  get(name: string): Promise<LocalFile | null>
  remove(name: string): void
  clear(): void
}
