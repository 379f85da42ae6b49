import { Command, InvalidArgumentError, Option } from 'commander'
import { onInterrupt } from '../scripts/processGroup.mjs'
import { table } from '../testkit/figures'
import { RULES, type RuleName } from './checks/rules'
import { SHAPES, type Shape } from './stage/stage'
import { type Outcome, runTrial, type TrialOptions } from './trial'

const BREACHES_SHOWN = 5

const atLeast =
  (least: number) =>
  (typed: string): number => {
    if (!/^\d+$/.test(typed) || Number(typed) < least)
      throw new InvalidArgumentError(`Give a whole number from ${least}.`)
    return Number(typed)
  }

const options = new Command('npm run faults --')
  .description('Simulated people trade while things break. Then the recorded history is checked.')
  .addOption(new Option('--shape <shape>', 'only one server on SQLite, or only three on PostgreSQL').choices(SHAPES))
  .option('--kills <count>', 'servers to kill, shared between the shapes', atLeast(1), 4)
  .option('--people <count>', 'clients and providers', atLeast(10), 20)
  .option('--seed <number>', "decides the faults' order and people's choices", atLeast(0), 1)
  .option('--plant', 'do harm that the checker has to report', false)
  .option('--no-mount', 'use a file size limit instead of filling a small volume')
  .parse()
  .opts<Omit<TrialOptions, 'shape'> & { shape?: Shape }>()

function report(shapes: readonly Shape[], outcomes: Outcome[]): void {
  const names = new Set(outcomes.toReversed().flatMap(({ figures }) => [...figures.keys()]))
  const rows = [
    ...[...names].map((name) => [name, ...outcomes.map(({ figures }) => figures.get(name) ?? '')]),
    ...(Object.keys(RULES) as RuleName[]).map((rule) => [
      rule,
      ...outcomes.map(({ breaches }) => (breaches.has(rule) ? `BROKEN (${breaches.get(rule)?.length})` : 'holds')),
    ]),
  ]
  console.log(`\n${table([`Seed ${options.seed}, ${options.people} people`, ...shapes], rows)}`)
  for (const [index, { breaches, errors }] of outcomes.entries()) {
    for (const [rule, lines] of breaches) {
      console.log(`\n${shapes[index]}: ${rule}\n  ${lines.slice(0, BREACHES_SHOWN).join('\n  ')}`)
    }
    if (breaches.has('No server crashed, hung or answered 500')) console.log(`\nLast logged:\n${errors.join('\n')}`)
  }
}

// Leaving by `exit` ends the servers and services, and unmounts the volumes.
onInterrupt(() => process.exit(1))

const shapes = options.shape ? [options.shape] : SHAPES
const kills = Math.ceil(options.kills / shapes.length)
const outcomes = await Promise.all(shapes.map((shape) => runTrial({ ...options, shape, kills })))
report(shapes, outcomes)
process.exit(outcomes.some(({ breaches }) => breaches.size > 0) ? 1 : 0)
