/** Phones draw toasts themselves. */
export const ToastHost = (): null => null
