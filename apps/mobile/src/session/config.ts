import type { AppConfig } from '@cargo/domain'
import { saved } from '../platform/cache/saved'
import { noteServerTime } from '../state/clock'
import { createStore, useStore } from '../state/store'
import { api } from './api'

const KEY = 'config'

const config = createStore(saved.read<AppConfig>(KEY))

/** Undefined until the server has answered once. */
export const getConfig = config.get
export const useConfig = (): AppConfig | undefined => useStore(config)

async function fetchConfig(): Promise<AppConfig> {
  const { now, ...fetched } = await api.getConfig()
  noteServerTime(now)
  return fetched
}

export async function refreshConfig(): Promise<void> {
  const fresh = await fetchConfig().catch(getConfig)
  if (JSON.stringify(fresh) === JSON.stringify(getConfig())) return
  saved.write(KEY, fresh)
  config.set(fresh)
}
