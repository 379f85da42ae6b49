import { isDeepStrictEqual } from 'node:util'
import type { Comparison } from '../people/View'
import { dueAlertsWentOut } from './alerts'
import type { Evidence, Rule } from './evidence'
import { oneJobPerProvider, oneProviderPerOrder, ratingsEqualReviews, tradeLacking } from './market'
import { acknowledgedWritesAreThere, writesHappenOnce } from './writes'

export const agrees = ({ shown, truth }: Comparison): boolean => isDeepStrictEqual(shown, truth)

export const RULES = {
  'Every acknowledged write is there': acknowledgedWritesAreThere,
  'A repeated write happened once, and a refused one never': writesHappenOnce,
  'No order has two providers': oneProviderPerOrder,
  'No provider has two jobs under way': oneJobPerProvider,
  'Ratings equal their reviews': ratingsEqualReviews,
  'Every due alert went out': dueAlertsWentOut,
  'Each connected app agrees with the server': ({ comparisons }) =>
    comparisons
      .filter((comparison) => !agrees(comparison))
      .map(({ what, shown, truth }) => `${what} shows ${JSON.stringify(shown)}, not ${JSON.stringify(truth)}`),
  'No server crashed, hung or answered 500': ({ failures }) => failures,
  'Enough was traded': ({ history, leastJobs }) => tradeLacking(history, leastJobs),
} satisfies Record<string, Rule>

export type RuleName = keyof typeof RULES

/** The breaches of each rule that has any. */
export function judge(evidence: Evidence): Map<RuleName, string[]> {
  const verdicts = Object.entries(RULES).map(([name, rule]): [RuleName, string[]] => [
    name as RuleName,
    [...new Set(rule(evidence))],
  ])
  return new Map(verdicts.filter(([, breaches]) => breaches.length > 0))
}
