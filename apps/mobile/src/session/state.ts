import type { User } from '@cargo/domain'
import { PERSONAL, saved } from '../platform/cache/saved'
import { createStore, useStore } from '../state/store'

const USER_KEY = `${PERSONAL}user`

/** Null when signed out, and undefined until that is known. A saved user opens the app without the network. */
const current = createStore<User | null | undefined>(saved.read<User>(USER_KEY))

export const getUser = (): User | null => current.get() ?? null

export function setUser(user: User | null): void {
  const previous = current.get()
  if (JSON.stringify(user) === JSON.stringify(previous)) return
  if (!user || (previous && previous.id !== user.id)) saved.removeAll(PERSONAL)
  if (user) saved.write(USER_KEY, user)
  current.set(user)
}

export function useSession(): { user: User | null; isStarting: boolean } {
  const user = useStore(current)
  return { user: user ?? null, isStarting: user === undefined }
}

/** For screens behind sign-in. */
export function useUser(): User {
  const { user } = useSession()
  if (!user) throw new Error('useUser() needs a signed-in user')
  return user
}

/** Runs `start` for each person who signs in, or is signed in now, and what it returns when they leave. */
export function whileSignedIn(start: (user: User) => (() => void) | undefined): () => void {
  let userId: string | undefined
  let stop: (() => void) | undefined
  const follow = (user: User | null): void => {
    if (user?.id === userId) return
    userId = user?.id
    stop?.()
    stop = user ? start(user) : undefined
  }
  const unsubscribe = current.subscribe(() => follow(getUser()))
  follow(getUser())
  return () => {
    unsubscribe()
    follow(null)
  }
}
