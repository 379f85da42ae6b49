const resolve = require('@react-native/jest-preset/jest/resolver')
const { isUnused } = require('../../unusedModules')

const EMPTY = require.resolve('metro-runtime/src/modules/empty-module.js')

/** Leaves out what the bundles leave out, so that the tests fail if the app needs it after all. */
module.exports = (name, options) => {
  const path = resolve(name, options)
  return isUnused(path, { dev: false }) ? EMPTY : path
}
