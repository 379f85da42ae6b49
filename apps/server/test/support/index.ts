export * from './market'
export * from './person'
export * from './samples'
export * from './until'
