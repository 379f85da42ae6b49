import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import type { Logger } from 'pino'
import { findValhalla, valhallaConfig } from './valhalla'

export interface RoadPath {
  km: number
  /** At the speed limits, on empty roads. */
  seconds: number
  /** An encoded polyline with six decimals. */
  shape: string
}

/** In Valhalla's words. The value is in metres, tonnes or axles. */
export interface RoadLimit {
  type: string
  value: number
  except_destination: boolean
}

type Reply = { id: number; answer: unknown }

/** For one route. Time spent in the queue does not count, so a busy process is not taken for a stuck one. */
const ANSWER_WITHIN_MS = 10_000
const MAX_WAITING = 200
const REST_AFTER_FAILURE_MS = 30_000

/** Kept as text so that it needs no file of its own, whether the server runs from source or from its bundle. */
const ROUTING_PROCESS = `
  const { Actor } = require(process.argv[1])
  const actor = new Actor(process.argv[2])
  const actions = {
    async route(request) {
      const { trip } = await actor.route(request)
      return { km: trip.summary.length, seconds: trip.summary.time, shape: trip.legs[0].shape }
    },
    async limits(request) {
      const found = await actor.locate({ ...request, verbose: true })
      return found.flatMap(({ edges }) => edges?.[0]?.access_restrictions ?? [])
    },
  }
  let queue = Promise.resolve()
  // Ctrl-C reaches this process too, but it should end only with the server.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {})
  process.on('disconnect', () => process.exit())
  process.on('message', ({ id, action, request }) => {
    queue = queue
      .then(() => actions[action](request))
      .catch(() => null)
      .then((answer) => process.send({ id, answer }))
  })
`

/**
 * One region's Valhalla, in a process of its own that starts with the first route. Native code then cannot block or
 * crash the server, and a replaced region gives its memory back.
 */
export class RoadGraph {
  private child: ChildProcess | undefined
  private readonly waiting = new Map<number, (answer: unknown) => void>()
  private watchdog: NodeJS.Timeout | undefined
  private lastId = 0
  private restingUntil = 0

  constructor(
    private readonly folder: string,
    private readonly log: Logger,
  ) {}

  /** `null` means that no road joins the points; `undefined`, that there is no answer for now. Never rejects. */
  route(request: object): Promise<RoadPath | null | undefined> {
    return this.ask('route', request)
  }

  /** The limits on the road at each of the request's locations. */
  limits(request: object): Promise<RoadLimit[] | null | undefined> {
    return this.ask('limits', request)
  }

  private ask<Answer>(action: 'route' | 'limits', request: object): Promise<Answer | null | undefined> {
    if (performance.now() < this.restingUntil || this.waiting.size >= MAX_WAITING) return Promise.resolve(undefined)
    this.child ??= this.start()
    const { child } = this
    const id = ++this.lastId
    return new Promise((resolve) => {
      this.waiting.set(id, (answer) => {
        this.waiting.delete(id)
        this.watch(child)
        resolve(answer as Answer | null | undefined)
      })
      if (this.waiting.size === 1) this.watch(child)
      child.send({ id, action, request })
    })
  }

  async close(): Promise<void> {
    const { child } = this
    this.stop(Infinity)
    if (child?.pid && child.exitCode === null && child.signalCode === null) await once(child, 'exit').catch(() => {})
  }

  private start(): ChildProcess {
    const args = ['-e', ROUTING_PROCESS, findValhalla() ?? 'valhalla', JSON.stringify(valhallaConfig(this.folder))]
    const child = spawn(process.execPath, args, { stdio: ['ignore', 'ignore', 'pipe', 'ipc'] })
    let lastWords = ''
    child.stderr?.on('data', (text) => {
      lastWords = `${lastWords}${text}`.slice(-2000)
    })
    child.on('message', ({ id, answer }: Reply) => this.waiting.get(id)?.(answer))
    child.on('error', (error) => this.fail(child, error.message))
    child.on('close', (code, signal) => this.fail(child, lastWords || `it ended with ${signal ?? code}`))
    return child
  }

  private watch(child: ChildProcess): void {
    clearTimeout(this.watchdog)
    if (this.waiting.size === 0) return
    this.watchdog = setTimeout(() => this.fail(child, 'it did not answer in time'), ANSWER_WITHIN_MS)
  }

  private fail(child: ChildProcess, cause: string): void {
    if (child !== this.child) return
    this.log.warn({ cause }, 'Valhalla stopped, so routes are estimates until it is started again')
    this.stop(REST_AFTER_FAILURE_MS)
  }

  private stop(restMs: number): void {
    this.restingUntil = performance.now() + restMs
    this.child?.kill('SIGKILL')
    this.child = undefined
    for (const answer of this.waiting.values()) answer(undefined)
  }
}
