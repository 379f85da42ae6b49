export * from './account'
export * from './api'
export * from './config'
export * from './state'
