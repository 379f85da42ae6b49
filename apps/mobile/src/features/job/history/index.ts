export * from './HistoryScreen'
export * from './PastOrderDetails'
export * from './PastOrderScreen'
