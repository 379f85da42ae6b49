import type { ReactNode } from 'react'
import type { InlinePdfProps } from './types'

export function InlinePdf({ uri, label, fallback }: InlinePdfProps): ReactNode {
  // Browsers on phones have no reader that fits in a page.
  if (!navigator.pdfViewerEnabled) return fallback
  return <iframe src={`${uri}#navpanes=0&view=FitH`} title={label} style={{ flex: 1, width: '100%', border: 0 }} />
}
