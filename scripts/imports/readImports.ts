import { readdirSync, readFileSync } from 'node:fs'
import { join, posix } from 'node:path'
import { parseSync } from 'oxc-parser'

/** One import between two modules. Paths start at the source folder and have no ending, so a platform's twins are one. */
export interface Import {
  from: string
  to: string
  isTypeOnly: boolean
}

const moduleName = (path: string): string => path.replace(/(\.(native|web))?(\.(tsx?|json))?$/, '')

function requestsIn(file: string): { request: string; isTypeOnly: boolean }[] {
  const source = readFileSync(file, 'utf8')
  const { staticImports, staticExports, dynamicImports } = parseSync(file, source).module
  return [
    ...staticImports.map(({ moduleRequest, entries }) => ({
      request: moduleRequest.value,
      isTypeOnly: entries.length > 0 && entries.every(({ isType }) => isType),
    })),
    ...staticExports
      .flatMap(({ entries }) => entries)
      .map(({ moduleRequest, isType }) => ({ request: moduleRequest?.value ?? '', isTypeOnly: isType })),
    ...dynamicImports.map(({ moduleRequest: { start, end } }) => ({
      request: source.slice(start + 1, end - 1),
      isTypeOnly: false,
    })),
  ]
}

/** Every import, re-export and `import()` that stays inside the folder. */
export function readImports(folder: string): Import[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => path.replaceAll('\\', '/'))
    .flatMap((path) =>
      requestsIn(join(folder, path))
        .filter(({ request }) => request.startsWith('.'))
        .map(({ request, isTypeOnly }) => ({
          from: moduleName(path),
          to: moduleName(posix.join(posix.dirname(path), request)),
          isTypeOnly,
        })),
    )
    .filter(({ to }) => !to.startsWith('..'))
}
