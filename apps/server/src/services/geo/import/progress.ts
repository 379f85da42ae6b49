export type ImportStep = 'download' | 'nodes' | 'ways' | 'search' | 'map' | 'roads'

/** Says how far a step is, from 0 to 1, where that is known. Throws once the import has been stopped. */
export type ReportProgress = (step: ImportStep, fraction?: number) => void
