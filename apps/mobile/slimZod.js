const { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } = require('node:fs')
const { dirname, join } = require('node:path')
const { buildSync } = require('esbuild')

const SOURCES = ['src', '../../packages/domain/src', '../../packages/client/src'].map((path) => join(__dirname, path))
const OUTPUT = join(__dirname, 'generated/zod.js')

/** Each `z.name` in the app's source that is a value and not a type. */
function namesInUse() {
  const text = SOURCES.flatMap((folder) =>
    readdirSync(folder, { recursive: true })
      .filter((name) => /\.tsx?$/.test(name))
      .map((name) => readFileSync(join(folder, name), 'utf8')),
  ).join('\n')
  const names = new Set([...text.matchAll(/\bz\s*\.(\w+)/g)].map(([, name]) => name))
  return [...names].filter((name) => name in require('zod') && !['input', 'output'].includes(name)).sort()
}

/**
 * `z` holds the whole of zod, with its translations and its compiler, and Metro cannot tell what is used. This writes a
 * zod with only what the app calls, under a third of the size, and gives its path.
 */
exports.writeSlimZod = () => {
  const members = namesInUse().map((name) => `${name}: zod.${name}`)
  const contents = `
    import * as zod from 'zod'
    export const z = { ${members.join(', ')} }
    // For react-hook-form's resolver.
    export { $ZodError, parse, parseAsync } from 'zod/v4/core'`
  const built = buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, format: 'esm', write: false })
  const { text } = built.outputFiles[0]
  mkdirSync(dirname(OUTPUT), { recursive: true })
  // Another build may be reading it.
  if (!existsSync(OUTPUT) || readFileSync(OUTPUT, 'utf8') !== text) writeFileSync(OUTPUT, text)
  return OUTPUT
}
