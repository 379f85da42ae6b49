import { Directory, File, Paths } from 'expo-file-system'
import { toLocalFile } from './files.native'
import type { UnsentFiles } from './types'

// Not in the cache, which the system empties when the disk is nearly full.
const folder = (): Directory => new Directory(Paths.document, 'unsent')

function remove(entry: Directory | File): void {
  if (entry.exists) entry.delete()
}

export const unsentFiles: UnsentFiles = {
  async put(name, { uri }) {
    folder().create({ idempotent: true })
    new File(uri).moveSync(new File(folder(), name), { overwrite: true })
  },

  async get(name) {
    const file = new File(folder(), name)
    return file.exists ? toLocalFile(file.uri) : null
  },

  remove: (name) => remove(new File(folder(), name)),

  clear: () => remove(folder()),
}
