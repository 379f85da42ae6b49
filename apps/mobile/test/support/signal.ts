/** The phone's connection. */
export const signal = {
  isUp: true,
  listeners: new Set(),
  /** Every request that left the phone. */
  requests: [],
  set(isUp) {
    signal.isUp = isUp
    for (const listener of [...signal.listeners]) listener()
  },
}
