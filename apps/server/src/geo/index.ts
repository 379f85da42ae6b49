export { GeoError } from './GeoError'
export { type Geography, openGeography } from './geography'
export { type ImportOptions, importRegion } from './import/importRegion'
export { copyRegion, type Region, readRegion, servedFolders } from './regions/regionStore'

/** Where the importer's code lies, for whoever caches what it builds. */
export const IMPORTER_FOLDER = new URL('.', import.meta.url)
