export { GeoError } from './GeoError'
export { type Geography, openGeography } from './geography'
export { type ImportOptions, importRegion } from './import/importRegion'
export { OsmPbfWriter } from './import/OsmPbfWriter'
export type { Tags } from './import/PbfFile'
export type { ImportStep, ReportProgress } from './import/progress'
export { copyRegion, type Region, readRegion, regionNameOf, removeRegion, servedFolders } from './regions/regionStore'
export { createPlaceSearch, loadGazetteer } from './search'

/** Where the importer's code lies, for whoever caches what it builds. */
export const IMPORTER_FOLDER = new URL('.', import.meta.url)
