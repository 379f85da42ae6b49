export interface ShownFile {
  url: string
  /** A file with no content type is a photo. */
  contentType?: string
  label?: string
  /** Set while the server does not have the file. */
  progress?: 'waiting' | 'sending' | 'failed'
}

export const isPdf = ({ contentType }: ShownFile): boolean => contentType === 'application/pdf'
