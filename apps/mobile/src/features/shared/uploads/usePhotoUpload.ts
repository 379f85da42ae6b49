import type { Upload } from '@cargo/domain'
import type { ReactNode } from 'react'
import { useUploader } from './useUploader'

export interface PhotoUpload {
  choose(): void
  isBusy: boolean
  /** Render it under the button: it holds the choice of camera or gallery, the progress and any failure. */
  menu: ReactNode
}

/** Picks and uploads a single photo, such as a profile picture. */
export function usePhotoUpload(onUploaded: (upload: Upload) => unknown): PhotoUpload {
  const { choose, isBusy, panel } = useUploader({ allowPdf: false, max: 1, held: 0, onUploaded })
  return { choose, isBusy, menu: panel }
}
