import { hasCode } from '@cargo/client'
import type { ProviderProfile } from '@cargo/domain'
import { type Resource, useCached } from '../../data'
import { api } from '../../session'

export interface OwnProfile {
  /** Null until the first one is saved, and undefined while that is unknown. */
  profile: ProviderProfile | null | undefined
  error: unknown
  refresh(): Promise<unknown>
  /** Shows the result of a write at once. */
  put(profile: ProviderProfile): void
}

async function fetchProfile(): Promise<{ profile: ProviderProfile | null }> {
  try {
    return { profile: await api.getProfile() }
  } catch (error) {
    if (hasCode(error, 'not_found')) return { profile: null }
    throw error
  }
}

const profileResource: Resource<{ profile: ProviderProfile | null }> = {
  key: ['provider'],
  fetch: fetchProfile,
  refreshOn: 'anyChange',
  keep: true,
}

export function useProviderProfile(): OwnProfile {
  const { data, error, mutate } = useCached(profileResource)
  return {
    profile: data?.profile,
    error,
    refresh: () => mutate(),
    put: (profile) => void mutate({ profile }, { revalidate: false }),
  }
}
