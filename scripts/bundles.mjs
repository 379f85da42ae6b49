import { existsSync, readdirSync, statSync } from 'node:fs'
import { readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { addServiceWorker } from './serviceWorker.mjs'
import { digest, EXPO_ENV, npm, ROOT, unlessDone } from './steps.mjs'

const DIST = join(ROOT, 'dist')
const SHARED_SOURCES = ['package-lock.json', 'package.json', 'packages', 'scripts']
const NOT_SOURCES = /^(node_modules|test|dist|android|ios|\..*)$/
// The rest of that folder is written by the build itself.
const PUBLIC_SOURCES = ['index.html', 'manifest.webmanifest', 'icons'].map((name) => `apps/mobile/public/${name}`)
const COMPRESSIBLE = /\.(m?js|css|html|json|svg|ttf|webmanifest)$/

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path]
  return readdirSync(path).flatMap((name) => (NOT_SOURCES.test(name) ? [] : filesUnder(join(path, name))))
}

/** @param {string[]} paths */
function fingerprint(paths) {
  const files = [...SHARED_SOURCES, ...paths]
    .map((path) => join(ROOT, path))
    .filter(existsSync)
    .flatMap(filesUnder)
  return digest(files.map((file) => `${file} ${statSync(file).mtimeMs}`).join('\n'))
}

/** @param {string} [outdir] */
export async function bundleServer(outdir = DIST) {
  const { build } = await import('esbuild')
  const manifest = JSON.parse(await readFile(join(ROOT, 'package.json'), 'utf8'))
  await rm(join(outdir, 'server'), { recursive: true, force: true })
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'apps/cli/src/main.ts' },
    outdir,
    // Commands and large tables load only when they are used.
    splitting: true,
    chunkNames: 'server/[name]-[hash]',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }),
    logLevel: 'warning',
  })
}

/**
 * The app draws nothing without its font, which would otherwise be asked for only once the script has run.
 * @param {string} folder
 */
async function preloadFonts(folder) {
  const links = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.ttf'))
    .map((name) => `<link rel="preload" as="font" crossorigin href="/app/${name.replaceAll('\\', '/')}" />`)
  const page = join(folder, 'index.html')
  await writeFile(page, (await readFile(page, 'utf8')).replace('</head>', `${links.join('')}</head>`))
}

/**
 * The web app with its service worker, and compressed copies of its files.
 * @param {string} folder
 */
export async function exportWeb(folder) {
  npm(['exec', '--', 'expo', 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: join(ROOT, 'apps/mobile'),
    env: EXPO_ENV,
    quiet: true,
  })
  await preloadFonts(folder)
  await addServiceWorker(folder)
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => COMPRESSIBLE.test(name))
  await Promise.all(
    files.map(async (name) => {
      const path = join(folder, name)
      const bytes = await readFile(path)
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }))
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes))
    }),
  )
}

/** Exports beside the served folder, so that a failed build leaves the last good one. */
async function bundleWeb() {
  const next = join(DIST, 'web.next')
  await exportWeb(next)
  await rm(join(DIST, 'web'), { recursive: true, force: true })
  await rename(next, join(DIST, 'web'))
}

export const buildServer = () =>
  unlessDone(
    { label: 'Building the server', stamp: 'dist/.server', inputs: fingerprint(['apps/cli', 'apps/server', 'demo']) },
    bundleServer,
  )

export const buildWeb = () =>
  unlessDone(
    {
      label: 'Building the web app (about a minute)',
      stamp: 'dist/.web',
      inputs: fingerprint([
        'apps/mobile/src',
        'apps/mobile/assets',
        'apps/mobile/worker',
        ...PUBLIC_SOURCES,
        ...mobileConfigFiles(),
      ]),
    },
    bundleWeb,
  )

const mobileConfigFiles = () =>
  readdirSync(join(ROOT, 'apps/mobile'), { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => `apps/mobile/${entry.name}`)
