import type { ReactNode } from 'react'
import type { InlinePdfProps } from './types'

/** Phones read a PDF in the system's own reader. */
export const InlinePdf = ({ fallback }: InlinePdfProps): ReactNode => fallback
