/** Reports the device joining or leaving a network. It is a hint: only the server's answer proves a connection. */
export type WatchNetwork = (listener: (connected: boolean) => void) => () => void
