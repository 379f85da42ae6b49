import { randomUUID } from 'node:crypto'
import { type Marker, MINUTE, type Track } from '@cargo/domain'
import { inBatches } from '../../../infra/batches'
import type { ValkeyLink } from '../../../infra/cluster/valkeyLink'
import type { PresenceState } from '../presenceState'
import { areaOf } from './areas'

/** Servers tell each other whose marker it is. Clients are never told. */
export interface OwnedMarker extends Marker {
  ownerId: string
}

export interface ProviderState extends PresenceState {
  track: Track
  marker: OwnedMarker | null
}

export interface StoredProvider {
  id: string
  /** The stored text, which is empty if Valkey holds nothing for this provider. */
  text: string
  /** Null if Valkey holds nothing, or if the provider is off duty. */
  state: ProviderState | null
}

/** What an area's channel carries: a marker, or the id of one that has gone. */
export type AreaNews = OwnedMarker | string

type Command = string[]

/** Outlasts any write that began while the provider was on duty, so that such a write finds a change and fails. */
const OFF_DUTY_MEMORY_MS = 5 * MINUTE

const RUN_IF_UNCHANGED = `
  if (redis.call('get', KEYS[1]) or '') ~= ARGV[1] then return 0 end
  for _, command in ipairs(cjson.decode(ARGV[2])) do redis.call(unpack(command)) end
  return 1`

/** How presence is laid out in Valkey. Each write changes a provider, their marker and its watchers' news at once. */
export class ProviderStore {
  private readonly shownKey: string
  private readonly unsavedKey: string

  constructor(private readonly link: ValkeyLink) {
    this.shownKey = `${link.prefix}shown`
    this.unsavedKey = `${link.prefix}unsaved`
  }

  /** Names both the hash of an area's markers and the channel of their changes. */
  areaName(area: string): string {
    return `${this.link.prefix}area:${area}`
  }

  /** Names both a provider's state and the channel of their exact position. */
  providerName(id: string): string {
    return `${this.link.prefix}provider:${id}`
  }

  async read(ids: string[]): Promise<StoredProvider[]> {
    const texts: (string | null)[] = []
    for (const batch of inBatches(ids)) {
      texts.push(...(await this.link.run((valkey) => valkey.mget(batch.map((id) => this.providerName(id))))))
    }
    return ids.map((id, index) => {
      const text = texts[index] ?? ''
      return { id, text, state: text ? JSON.parse(text).state : null }
    })
  }

  async readAll(): Promise<StoredProvider[]> {
    const start = this.providerName('')
    const keys: string[][] = await this.link.run((valkey) =>
      valkey.scanStream({ match: `${start}*`, count: 1000 }).toArray(),
    )
    return this.read([...new Set(keys.flat())].map((key) => key.slice(start.length)))
  }

  /** False when the provider has changed since `before` was read. */
  async write(before: StoredProvider, state: ProviderState | null): Promise<boolean> {
    const name = this.providerName(before.id)
    // The stamp makes every write a change, even one that confirms the state.
    const set = ['set', name, JSON.stringify({ state, stamp: randomUUID() })]
    const commands = [
      state ? set : [...set, 'px', String(OFF_DUTY_MEMORY_MS)],
      ...this.markerCommands(before.state?.marker ?? null, state?.marker ?? null),
    ]
    const fix = state?.track.fix
    if (fix && state.marker) commands.push(['zadd', this.shownKey, String(fix.at), before.id])
    else commands.push(['zrem', this.shownKey, before.id])
    const hasMoved = fix !== before.state?.track.fix
    if (hasMoved || !state) commands.push(['sadd', this.unsavedKey, before.id])
    if (hasMoved && fix) commands.push(['publish', name, JSON.stringify(fix)])
    const script = [RUN_IF_UNCHANGED, 1, name, before.text, JSON.stringify(commands)] as const
    return (await this.link.run((valkey) => valkey.eval(...script))) === 1
  }

  async markersIn(area: string): Promise<OwnedMarker[]> {
    const texts = await this.link.run((valkey) => valkey.hvals(this.areaName(area)))
    return texts.map((text) => JSON.parse(text) as OwnedMarker)
  }

  /** Lists the providers on the map whose last position is older than this. */
  shownSince(time: number): Promise<string[]> {
    return this.link.run((valkey) => valkey.zrangebyscore(this.shownKey, '-inf', `(${time}`))
  }

  takeUnsaved(): Promise<string[]> {
    return this.link.run(async (valkey) => valkey.spop(this.unsavedKey, await valkey.scard(this.unsavedKey)))
  }

  async markUnsaved(ids: string[]): Promise<void> {
    await this.link.run((valkey) => valkey.sadd(this.unsavedKey, ids))
  }

  private markerCommands(before: Marker | null, after: Marker | null): Command[] {
    const commands: Command[] = []
    if (before && before.id !== after?.id) {
      const area = this.areaName(areaOf(before))
      commands.push(['hdel', area, before.id], ['publish', area, JSON.stringify(before.id)])
    }
    const text = JSON.stringify(after)
    if (after && text !== JSON.stringify(before)) {
      const area = this.areaName(areaOf(after))
      commands.push(['hset', area, after.id, text], ['publish', area, text])
    }
    return commands
  }
}
