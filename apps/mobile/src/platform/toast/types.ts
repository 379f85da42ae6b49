export interface Toast {
  title: string
  message?: string
  kind?: 'done' | 'error' | 'info'
}
