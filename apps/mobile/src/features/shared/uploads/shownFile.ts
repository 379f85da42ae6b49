export interface ShownFile {
  url: string
  /** A file with no content type is a photo. */
  contentType?: string
  label?: string
}

export const isPdf = ({ contentType }: ShownFile): boolean => contentType === 'application/pdf'
