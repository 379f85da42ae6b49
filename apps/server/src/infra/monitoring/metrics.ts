import type { Server } from 'node:http'
import { SECOND } from '@cargo/domain'
import { Counter, Gauge, Histogram, Registry } from 'prom-client'
import type { SmsSender } from '../sms'

/** What one server counts. Every label takes its values from the code, never from a request. */
export class Metrics {
  readonly registry = new Registry()

  private readonly requests = new Histogram({
    name: 'cargo_http_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['route', 'status'],
    buckets: [0.001, 0.005, 0.02, 0.1, 0.5, 2, 10],
    registers: [this.registry],
  })

  private readonly texts = new Counter({
    name: 'cargo_sms_total',
    help: 'Texts handed to the relay',
    labelNames: ['outcome'],
    registers: [this.registry],
  })

  private readonly sweeps = new Histogram({
    name: 'cargo_sweep_seconds',
    help: 'Time taken by a step of the timed work',
    labelNames: ['sweep', 'outcome'],
    buckets: [0.01, 0.1, 1, 10],
    registers: [this.registry],
  })

  private readonly sockets = new Gauge({
    name: 'cargo_sockets',
    help: 'WebSockets open on this server',
    registers: [this.registry],
  })

  /** `isRead` is false when no metrics port is set, and requests are then not timed. */
  constructor(private readonly isRead: boolean) {}

  countRequest(route: string, status: number, ms: number): void {
    if (this.isRead) this.requests.observe({ route, status }, ms / SECOND)
  }

  countingTexts(send: SmsSender): SmsSender {
    // An alert on a rise needs the series to exist before it.
    for (const outcome of ['sent', 'failed']) this.texts.inc({ outcome }, 0)
    return (sms) => withOutcome(send(sms), (isDone) => this.texts.inc({ outcome: isDone ? 'sent' : 'failed' }))
  }

  timeSweep(sweep: string, work: () => Promise<void>): Promise<void> {
    const finish = this.sweeps.startTimer({ sweep })
    return withOutcome(work(), (isDone) => finish({ outcome: isDone ? 'done' : 'failed' }))
  }

  countSockets(server: Server): void {
    const onClose = (): void => this.sockets.dec()
    server.on('upgrade', (_request, socket) => {
      this.sockets.inc()
      socket.on('close', onClose)
    })
  }
}

async function withOutcome(work: Promise<void>, record: (isDone: boolean) => void): Promise<void> {
  try {
    await work
    record(true)
  } catch (error) {
    record(false)
    throw error
  }
}
