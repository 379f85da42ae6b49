/** Who is asking. Other roles can change, so use cases read them from the database. */
export interface Caller {
  id: string
  sessionId: string
  isModerator: boolean
}

/** Gives the caller whose session token this is. */
export type Authenticator = (token: string) => Promise<Caller | null>
