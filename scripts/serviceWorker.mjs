import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { digest, ROOT } from './steps.mjs'

/** The server lets browsers keep these for good, so their names are their versions. */
const HASHED_NAME = /[.-][0-9a-f]{32}\b/
const NOT_SHELL = /^(sw\.js|metadata\.json)$|\.(gz|br)$/

/**
 * Adds `sw.js` to a web export. It lists the export's files, so it differs in each release, which has browsers replace it.
 * @param {string} folder
 */
export async function addServiceWorker(folder) {
  const { build } = await import('esbuild')
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => !NOT_SHELL.test(name) && statSync(join(folder, name)).isFile())
    .sort()
    .map((name) => ({
      url: name.replaceAll('\\', '/'),
      revision: HASHED_NAME.test(name) ? null : digest(readFileSync(join(folder, name))).slice(0, 16),
    }))
  await build({
    entryPoints: [join(ROOT, 'apps/mobile/worker/index.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { SHELL_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
    logLevel: 'warning',
  })
}
