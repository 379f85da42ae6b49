/** Keys under this prefix belong to whoever is signed in, and go when they do. */
export const PERSONAL = 'personal/'
/** Copies of the server's replies, which can always be fetched again. */
export const REPLIES = `${PERSONAL}replies/`
