import { z } from 'zod'
import type { Row } from './tables'

/** A name that stays inside the folder that it is joined to. */
export const PLAIN_NAME = /^\w[\w.-]*$/

export const headerSchema = z.object({
  release: z.string(),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
  /** The operator's terms and privacy texts, by file name. */
  legalTexts: z.record(z.string().regex(PLAIN_NAME), z.string()),
  /** Only the names: a region is large, and importing its file again rebuilds it. */
  regions: z.array(z.string()),
})
export type Header = z.infer<typeof headerSchema>

/** A market on its way between any two of SQLite, PostgreSQL and an archive: the header, the rows, then the files. */
export type Part =
  | { kind: 'header'; header: Header }
  | { kind: 'rows'; table: string; rows: Row[] }
  | { kind: 'file'; key: string; bytes: Buffer }

export interface Contents {
  header: Header
  rows: number
  files: number
}

/** Counts parts as they pass, and stops them when the operator does. */
export function counted(
  parts: AsyncIterable<Part>,
  signal?: AbortSignal,
): { parts: AsyncIterable<Part>; contents(): Contents } {
  let header: Header | undefined
  const counts = { rows: 0, files: 0 }
  async function* pass(): AsyncGenerator<Part> {
    for await (const part of parts) {
      signal?.throwIfAborted()
      if (part.kind === 'header') header = part.header
      else if (part.kind === 'rows') counts.rows += part.rows.length
      else counts.files++
      yield part
    }
  }
  return { parts: pass(), contents: () => ({ header: headerSchema.parse(header), ...counts }) }
}
