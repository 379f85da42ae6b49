import type { LocationSource, Reading, ReportHandler } from './types'

type Reports = Pick<LocationSource, 'onReport' | 'startReporting' | 'stopReporting'>

/** Reporting for a source with no background task: each reading of its watch is a report. */
export function reportsFrom(watch: (listener: (reading: Reading) => void) => () => void): Reports {
  let report: ReportHandler | undefined
  let stopWatching: (() => void) | undefined
  return {
    onReport(handler) {
      report = handler
    },
    async startReporting() {
      stopWatching ??= watch((reading) => void report?.([reading]))
    },
    async stopReporting() {
      stopWatching?.()
      stopWatching = undefined
    },
  }
}
