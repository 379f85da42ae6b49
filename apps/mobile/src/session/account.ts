import { createApi } from '@cargo/client'
import { ROLES, type Role, type SignedIn, type User, type UserChanges } from '@cargo/domain'
import { endingTokens, tokens } from '../platform/tokens/tokens'
import { api, serverUrl } from './api'
import { getUser, setUser } from './state'

/** Counts this device's changes to the account, so that a slow reply to an earlier read cannot undo one. */
let changeCount = 0

function adopt(user: User | null): void {
  changeCount++
  setUser(user)
}

export async function signIn({ user, ...issued }: SignedIn): Promise<void> {
  await tokens.write(issued)
  adopt(user)
}

/** Reads the account again. No signal, or a keychain that cannot be read just now, changes nothing. */
export async function refreshUser(): Promise<void> {
  const countAtStart = changeCount
  const read = async (): Promise<User | null> => ((await tokens.read()) ? api.getMe() : null)
  const user = await read().catch(getUser)
  if (countAtStart === changeCount) setUser(user)
}

export async function updateUser(changes: UserChanges): Promise<void> {
  const user = await api.updateMe({ body: changes })
  if (getUser()?.id === user.id) adopt(user)
}

export async function switchRole(role: Role): Promise<void> {
  if (getUser()?.activeRole !== role) await updateUser({ activeRole: role })
}

async function forget(): Promise<void> {
  adopt(null)
  await tokens.write(null)
}

/** Until the server hears of a sign-out it keeps pushing to this device, so one made without signal is sent later. */
export async function finishSignOut(): Promise<void> {
  try {
    if (!(await endingTokens.read())) return
    await createApi({ baseUrl: serverUrl, tokens: endingTokens }).signOut()
    await endingTokens.write(null)
  } catch {
    // The tokens stay for the next try, unless the server said that their session is over.
  }
}

/** Takes effect on this device at once, with or without signal. */
export async function signOut(): Promise<void> {
  await tokens
    .read()
    .then(endingTokens.write)
    .catch(() => {})
  await forget()
  void finishSignOut()
}

export async function deleteAccount(): Promise<void> {
  await api.deleteMe()
  await forget()
}

/** Anyone may become a client or a provider; only the operator names moderators. */
export const choosableRoles = (user: User): Role[] =>
  ROLES.filter((role) => role !== 'moderator' || user.roles.includes(role))
