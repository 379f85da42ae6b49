import type { Language } from '@cargo/domain'

export interface Languages {
  /** Each language's text, or the way to fetch it. */
  catalogues: Record<Language, { text: object } | { fetch(): Promise<object> }>
  /** Tells the platform which language is on screen, for its screen reader. */
  announce?(language: Language): void
}
