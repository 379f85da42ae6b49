import { Refusal } from '../../infra/refusal'
import { askThread } from './askThread'

/** A PDF's index is compressed, and could be made to unpack to gigabytes. */
const MOST_BYTES = 300 * 1024 * 1024

const OPENER = `
const { parentPort, workerData } = require('node:worker_threads')
require(workerData.library).getDocumentProxy(workerData.bytes).then(
  () => parentPort.postMessage(null),
  (error) => parentPort.postMessage(error.name),
)`

/** A whole PDF closes after its last object. Readers need only one of the two closing marks. */
export const isCutOff = (pdf: Buffer): boolean =>
  Math.max(pdf.lastIndexOf('startxref'), pdf.lastIndexOf('%%EOF')) <= pdf.lastIndexOf('endobj')

/** The key that says so is never itself encrypted or compressed. */
export const mayBeEncrypted = (pdf: Buffer): boolean => pdf.includes('/Encrypt')

/** Many official papers are encrypted only against editing, and open with no password. Only opening one tells. */
export async function refuseLocked(pdf: Buffer): Promise<void> {
  const task = { script: OPENER, packageName: 'unpdf', input: { bytes: pdf }, mostBytes: MOST_BYTES }
  const failure = await askThread<string | null>(task)
  if (failure) throw new Refusal(failure === 'PasswordException' ? 'locked_file' : 'damaged_file')
}
