import { hasCode } from '@cargo/client'
import { MINUTE, type Ping, type PingBatch, SECOND } from '@cargo/domain'
import { drafts, isInFront } from '../../../data'
import { i18n } from '../../../i18n'
import type { LocationSource, Reading } from '../../../platform/location/types'
import { api, realtime } from '../../../session'
import { locationSource } from '../../shared/location/locationAccess'
import { fetchDuty } from './duty'
import { PositionReporter } from './PositionReporter'

const DUTY_CHECK_MS = 2 * MINUTE
const UNSENT = 'unsentPings'

const reporter = new PositionReporter(send, {
  read: () => drafts.read<Ping[]>(UNSENT) ?? [],
  write: (pings) => (pings.length > 0 ? drafts.write(UNSENT, pings) : drafts.remove(UNSENT)),
})
let heartbeat: ReturnType<typeof setInterval> | undefined
/** False at first: when the system starts the app in the background, the location task is already running. */
let isStopped = false
let dutyCheckedAt = Number.NEGATIVE_INFINITY
let lastSwitch: Promise<void> = Promise.resolve()

async function send(body: PingBatch): Promise<void> {
  try {
    // Waiting for the socket's acknowledgement needs timers, which may not run in the background.
    const { onDuty } = await (isInFront() ? realtime.sendLocation(body) : api.sendLocation({ body }))
    if (!onDuty) await stopIfOffDuty()
  } catch (error) {
    if (hasCode(error, 'not_signed_in')) await stopReporting()
    throw error
  }
}

/**
 * With no screen mounted nothing else hears that the job ended, or that another device went offline. One refused ping
 * is not proof: it may have overtaken the news that the provider went online.
 */
async function stopIfOffDuty(): Promise<void> {
  if (Math.abs(Date.now() - dutyCheckedAt) < DUTY_CHECK_MS) return
  const askedAt = Date.now()
  dutyCheckedAt = askedAt
  const duty = await fetchDuty().catch(() => null)
  // If reporting was started in the meantime, this answer is out of date.
  if (duty?.isOn === false && dutyCheckedAt === askedAt) await stopReporting()
}

/** Runs starts and stops in order, so that a slow start cannot finish after a stop. A failed start is retried later. */
function switchSource(change: (source: LocationSource) => Promise<void>): Promise<void> {
  const source = locationSource()
  lastSwitch = lastSwitch.then(() => change(source)).catch(() => {})
  return lastSwitch
}

export async function takeReadings(readings: Reading[]): Promise<void> {
  if (isStopped) return
  heartbeat ??= setInterval(() => void reporter.beat(), SECOND)
  await reporter.record(readings)
}

export const sendWaitingPings = (): Promise<void> => reporter.flush()

/** Safe to repeat. */
export function startReporting(): Promise<void> {
  isStopped = false
  dutyCheckedAt = Date.now()
  const notice = { title: i18n.t('location.notice.title'), body: i18n.t('location.notice.body') }
  return switchSource((source) => {
    source.onReport(takeReadings)
    return source.startReporting(notice)
  })
}

export function stopReporting(): Promise<void> {
  isStopped = true
  clearInterval(heartbeat)
  heartbeat = undefined
  reporter.reset()
  return switchSource((source) => source.stopReporting())
}
