import { PERSONAL, saved } from './saved'
import type { LargeValue } from './types'

export const largeValue = <Value>(name: string): LargeValue<Value> => ({
  read: async () => saved.read<Value>(PERSONAL + name),
  write: async (value) => saved.write(PERSONAL + name, value),
  remove: async () => saved.remove(PERSONAL + name),
})
