/** Readers look for the header in the first 1,024 bytes, since mailers and download scripts leave a few before it. */
export const PDF_START_BYTES = 1024

export const startsLikePdf = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, PDF_START_BYTES)).includes('%PDF-')
