import { SECOND } from '@cargo/domain'
import { withDatabase } from '../testkit/database'
import { figure, percentile } from '../testkit/figures'
import { seeded } from '../testkit/random'
import { Auditor } from './Auditor'
import type { Evidence } from './checks/evidence'
import { tradeLacking } from './checks/market'
import { judge, type RuleName } from './checks/rules'
import { moreTrade, planFaults, type Scene } from './faults'
import { History } from './history'
import { Crowd } from './people/Crowd'
import { plantInDatabase, plantLostAlert } from './plant'
import { clearStage, type Shape, setStage } from './stage/stage'
import { eventually } from './waiting'

export interface TrialOptions {
  shape: Shape
  kills: number
  people: number
  seed: number
  mount: boolean
  plant: boolean
}

export interface Outcome {
  figures: Map<string, number | string>
  breaches: Map<RuleName, string[]>
  /** The latest errors in the servers' logs. */
  errors: string[]
}

const WRITES_BETWEEN_FAULTS = 25
const MOST_FAULTS_BETWEEN_AUDITS = 5

function figuresOf({ history, stored, pushes }: Evidence, auditor: Auditor): [string, number | string][] {
  const count = (outcome: string): number => history.filter((entry) => entry.outcome === outcome).length
  const lostRaces = history.filter(({ kind, outcome }) => kind === 'accept' && outcome === 'refused')
  const alerts = new Set(pushes.map(({ data }) => data.id)).size
  const seconds = (rank: number): string => figure(percentile(auditor.settlingMs, rank) / SECOND)
  return [
    ['Writes acknowledged', count('acknowledged')],
    ['Writes refused', count('refused')],
    ['Acceptances that lost a race', lostRaces.length],
    ['Jobs completed', stored.orders.filter(({ status }) => status === 'completed').length],
    ['Alerts pushed', alerts],
    ['Pushes repeated under the same id', pushes.length - alerts],
    ['Audits', auditor.settlingMs.length],
    ['Screens and sessions compared', auditor.compared],
    ['Seconds until all agreed: median, longest', `${seconds(50)}, ${seconds(100)}`],
  ]
}

async function inflictFaults(scene: Scene, auditor: Auditor, { shape, kills }: TrialOptions): Promise<void> {
  const { crowd, stage } = scene
  const plan = planFaults(scene, kills)
  let unaudited = 0
  for (const [index, fault] of plan.entries()) {
    crowd.trade()
    await moreTrade(scene, WRITES_BETWEEN_FAULTS)
    console.error(`${process.uptime().toFixed(0).padStart(4)} s  ${shape} ${index + 1}/${plan.length}: ${fault.name}`)
    await fault.strike(scene)
    stage.tally.add(fault.name)
    if (!crowd.isPaused && ++unaudited < MOST_FAULTS_BETWEEN_AUDITS) continue
    unaudited = 0
    if (!(await auditor.isSoundSoFar())) return
  }
  crowd.trade()
}

/** One shape of installation, from an empty database to the verdict. */
export async function runTrial(options: TrialOptions): Promise<Outcome> {
  const startedAt = Date.now()
  const { seed, kills, people, plant } = options
  const stage = await setStage(options, seeded(seed + 1))
  const { tally } = stage
  const world = { stage, history: new History() }
  const crowd = new Crowd(world, seeded(seed + 2))
  const leastJobs = Math.max(10, kills)
  const auditor = new Auditor(world, crowd, leastJobs)
  if (!stage.disk) tally.set('No room: not tried, for want of a volume', 0)
  if (plant) plantLostAlert(stage.push)

  await crowd.gather(people)
  stage.balancer.isLossy = true
  await inflictFaults({ ...world, crowd, random: seeded(seed) }, auditor, options).catch((error: Error) => {
    tally.failures.push(error.message)
    crowd.pause()
  })
  await eventually(() => crowd.isPaused || tradeLacking(world.history.entries, leastJobs).length === 0)
  if (plant) {
    await auditor.audit()
    await withDatabase(stage.settings, plantInDatabase)
    auditor.patienceMs = 5 * SECOND
  }
  const evidence = await auditor.finalEvidence()
  crowd.leave()
  await clearStage(stage)
  return {
    breaches: judge(evidence),
    errors: stage.servers.flatMap(({ errors }) => errors),
    figures: new Map([
      ...[...tally].sort(([a], [b]) => a.localeCompare(b)),
      ...figuresOf(evidence, auditor),
      ['Seconds in all', Math.round((Date.now() - startedAt) / SECOND)],
    ]),
  }
}
