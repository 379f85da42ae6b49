const { existsSync, readFileSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { requireReleaseServer } = require('./buildSettings')

/**
 * These subfolders have a package.json of their own, which leads a phone's bundle to a second, CommonJS copy of the
 * library. A second SWR also has a second cache, which is never saved and outlasts a sign-out.
 */
const ES_MODULES_ONLY = /^(swr|@hookform\/resolvers)\//

const RUN_AT_ONCE = ['react', 'react/jsx-runtime', './worker.web']

const isPhone = (platform) => platform === 'ios' || platform === 'android'

const config = getDefaultConfig(__dirname)

config.resolver.resolveRequest = (context, name, platform) => {
  // Every way of making a release for a phone comes through here.
  if (!context.dev && isPhone(platform)) requireReleaseServer()
  const mainFields = ES_MODULES_ONLY.test(name) ? ['module', ...context.mainFields] : context.mainFields
  return context.resolveRequest({ ...context, mainFields }, name, platform)
}

// On the web a module runs when it is first used, since running them all took most of Home's start. Those that must
// run from the start are listed in src/shell/background.ts.
const { getTransformOptions } = config.transformer
config.transformer.getTransformOptions = async (entryFiles, options, getDependencies) =>
  options.platform === 'web'
    ? { transform: { experimentalImportSupport: true, inlineRequires: true, nonInlinedRequires: RUN_AT_ONCE } }
    : getTransformOptions(entryFiles, options, getDependencies)

// Cyrillic text compresses better as UTF-8 than as escapes, which takes about 5 KB off the web's first visit.
config.transformer.minifierConfig.output.ascii_only = false

// The web map's worker is loaded by its address, so it is served as it is, beside the app.
const MAP_WORKER = 'maplibre-gl-worker.mjs'
const worker = readFileSync(require.resolve(`maplibre-gl/dist/${MAP_WORKER}`))
const copy = join(__dirname, 'public', MAP_WORKER)
// It is written only when it differs, since another export may be reading it.
if (!existsSync(copy) || !worker.equals(readFileSync(copy))) writeFileSync(copy, worker)

module.exports = config
