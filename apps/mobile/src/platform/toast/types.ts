export interface Toast {
  title: string
  message?: string
  kind?: 'done' | 'error' | 'info'
}

/** Something that another person did. */
export interface News {
  title: string
  message: string
  open(): void
}
