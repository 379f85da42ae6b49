export interface ShownFile {
  url: string
  /** A file without one is a photo. */
  contentType?: string
  label?: string
}

export const isPdf = ({ contentType }: ShownFile): boolean => contentType === 'application/pdf'
