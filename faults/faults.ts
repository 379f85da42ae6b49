import type { Socket } from 'node:net'
import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@cargo/domain'
import type { Service } from '../scripts/services.mjs'
import type { Random } from '../testkit/random'
import type { Stallable } from '../testkit/standIns'
import type { Crowd } from './people/Crowd'
import type { World } from './people/signIn'
import type { Disk } from './stage/disk'
import type { Server } from './stage/Server'
import { UNAVAILABLE } from './tally'
import { until } from './waiting'

export interface Scene extends World {
  crowd: Crowd
  random: Random
}

/** Ends with everything running again. One that leaves the crowd paused is followed by an audit. */
export interface Fault {
  name: string
  strike(scene: Scene): Promise<void>
}

const KILLS_PER_OTHER_FAULT = 20

export function moreTrade({ history }: World, writes: number): Promise<void> {
  const target = history.acknowledged + writes
  return until('trade to go on', () => history.acknowledged >= target)
}

function someRefused({ stage: { tally } }: Scene, count: number): Promise<void> {
  const target = tally.of(UNAVAILABLE) + count
  return until('a 503 with Retry-After', () => tally.of(UNAVAILABLE) >= target)
}

const restart = (signal: 'SIGKILL' | 'SIGTERM'): Fault => ({
  name: signal,
  async strike({ stage, random }) {
    const server = random.pick(stage.servers)
    await server.end(signal)
    await server.start()
  },
})

const atCommit = (name: string, harm: (server: Server, connection: Socket) => Promise<void>): Fault => ({
  name,
  async strike({ stage, random, crowd }) {
    const server = random.pick(stage.servers)
    let harmed: Promise<void> | undefined
    server.trap?.arm((connection) => {
      crowd.pause()
      harmed ??= harm(server, connection)
    })
    await until('a commit', () => harmed !== undefined)
    await harmed
  },
})

const killAtCommit = atCommit('SIGKILL between a commit and its events', async (server) => {
  await server.end('SIGKILL')
  await server.start()
})

const cutAtCommit = atCommit("A commit's answer lost", async (_server, connection) => void connection.destroy())

const crashPostgres = (postgres: Service): Fault => ({
  name: 'PostgreSQL crashed',
  async strike(scene) {
    await postgres.kill()
    await someRefused(scene, 5)
    scene.crowd.pause()
    await postgres.start()
  },
})

const crashValkey = (valkey: Service): Fault => ({
  name: 'Valkey crashed and emptied',
  async strike(scene) {
    await valkey.kill()
    await sleep(SECOND + scene.random.below(2 * SECOND))
    scene.crowd.pause()
    await valkey.start()
  },
})

const fillDisk = (disk: Disk): Fault => ({
  name: `No room, by ${disk.method}`,
  async strike(scene) {
    await disk.fill()
    await someRefused(scene, 10)
    await disk.free()
    // PostgreSQL shuts down when it cannot extend its log, and then has to be started again.
    const postgres = scene.stage.services?.postgres
    await postgres?.kill()
    await postgres?.start()
  },
})

/** Trade has to go on meanwhile. In a long run, it outlasts the server's time limit of 10 s. */
const stall = (name: string, service: Stallable, longestMs: number): Fault => ({
  name,
  async strike(scene) {
    service.stall()
    await until(`a request to hang: ${name}`, () => service.heldCount > 0)
    await Promise.all([moreTrade(scene, 30), sleep(scene.random.below(longestMs))])
    service.recover()
  },
})

/** The kills, and each other fault once for every twenty of them, in an order that the seed decides. */
export function planFaults({ stage, random }: Scene, kills: number): Fault[] {
  const { services, disk, relay, push } = stage
  const longestStallMs = kills > KILLS_PER_OTHER_FAULT ? 14 * SECOND : SECOND
  const others = [
    restart('SIGTERM'),
    stall('SMS relay stalled', relay, longestStallMs),
    stall('Push service stalled', push, longestStallMs),
    ...(disk ? [fillDisk(disk)] : []),
    ...(services ? [crashPostgres(services.postgres), crashValkey(services.valkey), cutAtCommit] : []),
  ]
  return [
    ...Array.from({ length: kills }, (_, index) => (services && index % 2 === 0 ? killAtCommit : restart('SIGKILL'))),
    ...Array.from({ length: Math.ceil(kills / KILLS_PER_OTHER_FAULT) }, () => others).flat(),
  ]
    .map((fault) => ({ fault, place: random.next() }))
    .sort((a, b) => a.place - b.place)
    .map(({ fault }) => fault)
}
