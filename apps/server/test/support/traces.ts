import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'

async function everyRow({ db }) {
  const tables = await db.introspection.getTables()
  return JSON.stringify(await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute())))
}

async function everyByte({ dataDir }) {
  const entries = await readdir(dataDir, { recursive: true, withFileTypes: true })
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name))
  return Buffer.concat([Buffer.from(paths.join()), ...(await Promise.all(paths.map((path) => readFile(path))))])
}

/** Those of the traces that are in a table, a file's name or a file. A number is also sought as SQLite stores it. */
export async function remaining(market, traces) {
  const [rows, bytes] = [await everyRow(market), await everyByte(market)]
  const stored = (trace) => (typeof trace === 'number' ? Buffer.from(Float64Array.of(trace).buffer).reverse() : trace)
  return traces.filter((trace) => rows.includes(trace) || bytes.includes(stored(trace)))
}
