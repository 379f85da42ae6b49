import { MINUTE, SECOND } from '@cargo/domain'
import pLimit from 'p-limit'
import { withDatabase } from '../testkit/database'
import { dueAlertsWentOut } from './checks/alerts'
import { appProbes, endedSessionProbes } from './checks/apps'
import { type Evidence, readStored } from './checks/evidence'
import { oneJobPerProvider } from './checks/market'
import { agrees } from './checks/rules'
import { acknowledged } from './history'
import type { Crowd } from './people/Crowd'
import type { World } from './people/signIn'
import type { Comparison } from './people/View'
import { eventually } from './waiting'

const few = pLimit(8)

/** Gathers evidence from a market at rest. */
export class Auditor {
  /** How long the apps took to agree with the server, at each audit. */
  readonly settlingMs: number[] = []
  compared = 0
  patienceMs = MINUTE
  private readonly disagreements: Comparison[] = []
  private signOutsSeen = 0

  constructor(
    private readonly world: World,
    private readonly crowd: Crowd,
    private readonly leastJobs: number,
  ) {}

  /** Also runs between faults, since later trade could refresh a stale screen or end a second job and hide a breach. */
  async audit(): Promise<Evidence> {
    const { stage, history } = this.world
    await this.crowd.comeToRest()
    const startedAt = Date.now()
    const stored = await withDatabase(stage.settings, readStored)
    const ended = acknowledged(history.entries, 'signOut').slice(this.signOutsSeen)
    this.signOutsSeen += ended.length
    let probes = [
      ...appProbes(this.crowd, stored),
      ...endedSessionProbes(
        stage.servers.map(({ url }) => url),
        ended.map(({ sessionToken }) => sessionToken),
      ),
    ]
    this.compared += probes.length
    let unsettled: Comparison[] = []
    const haveSettled = async (): Promise<boolean> => {
      const comparisons = await Promise.all(probes.map((probe) => few(probe)))
      unsettled = comparisons.filter((comparison) => !agrees(comparison))
      probes = probes.filter((_, index) => unsettled.includes(comparisons[index] as Comparison))
      return probes.length === 0
    }
    await eventually(haveSettled, { everyMs: 200, withinMs: this.patienceMs })
    this.settlingMs.push(Date.now() - startedAt)
    this.disagreements.push(...unsettled)
    return {
      stored,
      history: history.entries,
      files: new Map(),
      pushes: stage.push.delivered,
      comparisons: this.disagreements,
      failures: stage.tally.failures,
      leastJobs: this.leastJobs,
    }
  }

  /** False once there is no point in going on. */
  async isSoundSoFar(): Promise<boolean> {
    const evidence = await this.audit()
    return evidence.comparisons.length + evidence.failures.length + oneJobPerProvider(evidence).length === 0
  }

  async finalEvidence(): Promise<Evidence> {
    const evidence = await this.audit()
    const downloads = acknowledged(evidence.history, 'upload').map(({ userId, answer: url }) =>
      few(async (): Promise<[string, string | null]> => {
        const owner = this.crowd.providers.find(({ id }) => id === userId)
        const file = await owner?.api.download(url).catch((error: unknown) => error)
        return [url, file instanceof Blob ? await file.text() : null]
      }),
    )
    const files = new Map(await Promise.all(downloads))
    await eventually(() => dueAlertsWentOut(evidence).length === 0, {
      everyMs: SECOND / 2,
      withinMs: 2 * this.patienceMs,
    })
    return { ...evidence, files }
  }
}
