import type { Point } from '@cargo/domain'

/** `notAsked` also covers a permission that lapsed and may be asked for again. */
export type LocationAccess = 'checking' | 'notAsked' | 'granted' | 'approximate' | 'denied' | 'switchedOff'

export interface Reading extends Point {
  /** By the receiver's clock, which need not agree with `Date.now()`. */
  time: number
  /** Metres a second; null when the device cannot tell. */
  speed: number | null
}

/** What Android shows for as long as positions are reported. */
export interface ReportingNotice {
  title: string
  body: string
}

/** It must save the readings before it awaits anything: the app may be stopped before its promise ends. */
export type ReportHandler = (readings: Reading[]) => Promise<void>

export interface LocationSource {
  getAccess(): Promise<LocationAccess>
  /** Shows the system's question. */
  requestAccess(): Promise<LocationAccess>
  /** Null where no link to the settings exists. */
  openSettings: ((access: LocationAccess) => Promise<void>) | null
  /** One recent position. Rejects when there is none. */
  locate(): Promise<Point>
  /** Follows the position while the app is in front, until the returned function is called. */
  watch(listener: (position: Point) => void): () => void
  /** Call it as the bundle loads: the system may start the app with no screen, only to deliver readings. */
  onReport(handler: ReportHandler): void
  /** Safe to repeat. Android refuses unless the app is in front. */
  startReporting(notice: ReportingNotice): Promise<void>
  stopReporting(): Promise<void>
}
