import { buffer } from 'node:stream/consumers'
import { type Settings, SetupError } from '../../infra/settings'
import { filesFolderIn, openStorage, type Storage } from '../../infra/storage'
import { FILES_AT_ONCE } from './snapshot'

/** Fills an empty storage, and reads each file back. */
export class FileLoader {
  private readonly underWay: Promise<void>[] = []

  private constructor(
    private readonly storage: Storage,
    private readonly setting: string,
  ) {}

  /** Two markets in one storage would delete each other's files. */
  static async open(settings: Settings): Promise<FileLoader> {
    const storage = openStorage(settings)
    const [setting, place] = settings.S3_URL ? ['S3_URL', 'the bucket'] : ['DATA_DIR', filesFolderIn(settings.DATA_DIR)]
    for await (const key of storage.keys()) {
      throw new SetupError(`${setting}: ${place} already holds files, such as "${key}". Name an empty one.`)
    }
    return new FileLoader(storage, setting)
  }

  async add(key: string, bytes: Buffer): Promise<void> {
    const storing = this.store(key, bytes)
    // A failure is thrown later, when this promise is awaited.
    storing.catch(() => {})
    if (this.underWay.push(storing) >= FILES_AT_ONCE) await this.underWay.shift()
  }

  async finish(): Promise<void> {
    await Promise.all(this.underWay)
  }

  /** Leaves the storage as empty as it was found. */
  async undo(): Promise<void> {
    await Promise.allSettled(this.underWay)
    for await (const key of this.storage.keys()) await this.storage.remove(key)
  }

  private async store(key: string, bytes: Buffer): Promise<void> {
    await this.storage.put(key, bytes)
    const stored = await buffer(await this.storage.get(key))
    if (!stored.equals(bytes)) throw new SetupError(`${this.setting}: the file ${key} read back differently.`)
  }
}
