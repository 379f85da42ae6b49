// npm runs `prepare` before it packs a git dependency, and also after every `npm ci` in a checkout, which needs no build.
// Only the first tells it where the package came from.
if (process.env.npm_package_resolved) {
  // The build runs npm in this folder, whatever the install that asked for it was told.
  for (const name of ['package_resolved', 'config_global', 'config_location', 'config_prefix', 'config_omit']) {
    delete process.env[`npm_${name}`]
  }
  await import('./build.mjs')
}
