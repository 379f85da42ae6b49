import { ApiError } from '@cargo/client'
import { insist } from '../history'

/** What an app shows, beside what it should. */
export interface Comparison {
  what: string
  shown: unknown
  truth: unknown
}

/** One reply that an app holds. It is fetched again only when something says that it is out of date. */
export class View<Data> {
  /** Null before the first reply, and after a refusal. */
  held: Data | null = null
  private state: 'idle' | 'fetching' | 'fetchAgain' = 'idle'

  constructor(
    private readonly what: string,
    private readonly load: () => Promise<Data>,
    /** The part that events have to keep current. */
    private readonly gist: (data: Data) => unknown,
    private readonly take: (data: Data | null) => void = (data) => {
      this.held = data
    },
  ) {}

  async refresh(): Promise<void> {
    const wasIdle = this.state === 'idle'
    this.state = 'fetchAgain'
    if (!wasIdle) return
    while (this.state === 'fetchAgain') {
      this.state = 'fetching' as typeof this.state
      this.take(await this.fetch())
    }
    this.state = 'idle'
  }

  /** Leaves what is held as it is. */
  async compare(): Promise<Comparison> {
    const fresh = await this.fetch()
    return { what: this.what, shown: this.held && this.gist(this.held), truth: fresh && this.gist(fresh) }
  }

  private async fetch(): Promise<Data | null> {
    const reply = await insist(this.load)
    return reply instanceof ApiError ? null : reply
  }
}
