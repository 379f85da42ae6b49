// npm runs `prepare` before it packs a git dependency, and also after every `npm ci` in a checkout, which needs no build.
// Only the first tells it where the package came from.
const { env } = process

// npm passes --global on to the install that it runs in its temporary clone. That puts a link to the clone in the
// package's place, and the link dangles once the clone is deleted.
if (env._PACOTE_NO_PREPARE_ && (env.npm_config_global === 'true' || env.npm_config_location === 'global')) {
  console.error('npm cannot install this git URL globally. Run "npm pack URL", then "npm install --global ./FILE.tgz".')
  process.exit(1)
}

if (env.npm_package_resolved) {
  // The build runs npm in this folder, whatever the install that asked for it was told.
  for (const name of ['package_resolved', 'config_global', 'config_location', 'config_prefix', 'config_omit']) {
    delete env[`npm_${name}`]
  }
  await import('./build.mjs')
}
