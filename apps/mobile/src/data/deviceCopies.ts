import { REPLIES, saved } from '../platform/cache/saved'
import { getUser } from '../session'
import { idOf, type Keeping } from './resource'

/** Raise the number with the shape of a reply, so that a new app never reads an old copy. See `newFields`. */
export const COPIES = `${REPLIES}4/`
const MOST_COPIES = 150

export interface DeviceCopies {
  /** Gives the same object each time, until the copy changes. */
  read<Data>(resource: Keeping<Data>): Data | undefined
  /** Saves the data if the resource may be kept, and otherwise removes any earlier copy. */
  update<Data>(resource: Keeping<Data>, data: Data | undefined): void
}

/** The replies that the device keeps for one person. Those that changed longest ago make way for new ones. */
export function deviceCopies(userId: string): DeviceCopies {
  const prefix = `${COPIES}${userId}/`
  const indexKey = `${prefix}index`
  const parsed = new Map<string, unknown>()

  function read(id: string): unknown {
    if (!parsed.has(id)) parsed.set(id, saved.read(prefix + id))
    return parsed.get(id)
  }

  function write(id: string, data: unknown): void {
    const recent = [id, ...(saved.read<string[]>(indexKey) ?? []).filter((other) => other !== id)]
    for (const oldest of recent.splice(MOST_COPIES)) saved.remove(prefix + oldest)
    saved.write(indexKey, recent)
    saved.write(prefix + id, data)
    parsed.set(id, data)
  }

  function remove(id: string): void {
    saved.remove(prefix + id)
    parsed.set(id, undefined)
  }

  return {
    read: <Data>(resource: Keeping<Data>) => (resource.keep ? (read(idOf(resource)) as Data | undefined) : undefined),
    update({ key, keep }, data) {
      // A reply can arrive after its owner has signed out.
      if (keep === undefined || data === undefined || getUser()?.id !== userId) return
      const id = idOf({ key })
      if (!(typeof keep === 'function' ? keep(data) : keep)) remove(id)
      else if (data !== read(id)) write(id, data)
    },
  }
}
