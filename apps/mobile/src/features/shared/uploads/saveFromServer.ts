import { MINUTE } from '@cargo/domain'
import { files } from '../../../platform/files/files'
import type { ExportType } from '../../../platform/files/types'
import { api } from '../../../session'

/** Fetches a file that the server makes on request, and hands it to the user. Bytes keep a CSV's byte order mark. */
export async function saveFromServer(path: string, name: string, type: ExportType): Promise<void> {
  const read = (response: Response): Promise<ArrayBuffer> => response.arrayBuffer()
  const bytes = await api.transport.send({ method: 'GET', path, isRepeatable: true, timeoutMs: MINUTE, read })
  await files.exportFile(name, new Uint8Array(bytes), type)
}
