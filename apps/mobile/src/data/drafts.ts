import { PERSONAL, saved } from '../platform/cache/saved'
import { getUser } from '../session'

const keyOf = (name: string): string => `${PERSONAL}drafts/${getUser()?.id}/${name}`

/** What the signed-in person typed or chose. It survives a killed app, and goes at sign-out. */
export const drafts = {
  read: <Value>(name: string): Value | undefined => saved.read<Value>(keyOf(name)),
  write(name: string, value: unknown): void {
    if (getUser()) saved.write(keyOf(name), value)
  },
  /** Whether any draft but `except` holds this text. */
  mention: (text: string, except: string): boolean =>
    saved.keys(keyOf('')).some((key) => key !== keyOf(except) && JSON.stringify(saved.read(key) ?? '').includes(text)),
  remove: (name: string): void => saved.remove(keyOf(name)),
  rename(from: string, to: string): void {
    const value = drafts.read(from)
    if (value === undefined) return
    drafts.write(to, value)
    drafts.remove(from)
  },
}
