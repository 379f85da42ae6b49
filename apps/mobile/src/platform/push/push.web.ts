import type { Push } from './types'

/** The web app gets its notifications over the socket. */
export const push: Push = {
  getToken: async () => null,
  listen: () => () => {},
  dismissAll: async () => {},
}
