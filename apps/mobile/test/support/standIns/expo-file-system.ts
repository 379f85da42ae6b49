import fs from 'node:fs'
import { basename, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'

export const FileMode = { ReadOnly: 'r' }

class Entry {
  constructor(...parts) {
    this.path = join(...parts.map((part) => part.path ?? (part.startsWith('file:') ? fileURLToPath(part) : part)))
  }
  get uri() {
    return pathToFileURL(this.path).href
  }
  get name() {
    return basename(this.path)
  }
  get exists() {
    return fs.existsSync(this.path)
  }
  delete() {
    fs.rmSync(this.path, { recursive: true })
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path)
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name))
  }
}

/** Like the real one, it has a Blob's methods and is no instance of Blob. */
export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0
  }
  get lastModified() {
    return this.exists ? fs.statSync(this.path).mtimeMs : null
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path))
  }
  write(content) {
    fs.writeFileSync(this.path, content)
  }
  moveSync(destination) {
    fs.renameSync(this.path, destination.path)
    this.path = destination.path
  }
  open() {
    return { readBytes: (length) => new Uint8Array(fs.readFileSync(this.path).subarray(0, length)), close() {} }
  }
}

export const Paths = { cache: new Directory(host.cacheDir), document: new Directory(host.documentDir) }
