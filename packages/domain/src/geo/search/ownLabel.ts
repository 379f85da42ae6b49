import type { Candidate } from './rankCandidates'

/** The candidate's house whose label is the text. Mappers write numbers that no grammar reads, such as "5 блок А". */
export function withLabel(candidate: Candidate, text: string): Candidate | undefined {
  const { gazetteer, entry } = candidate
  const street = entry.names[0] ?? ''
  if (!entry.houses || !text.includes(street)) return undefined
  const town = gazetteer.townLabels(entry).find((name) => text.endsWith(name))
  if (town === undefined) return undefined
  const key = text
    .slice(0, text.lastIndexOf(town))
    .replace(street, '')
    .replace(/^[ ,]+|[ ,]+$/g, '')
  const index = entry.houses.numbers.indexOf(key)
  const house = { key, index, isUnfinished: false }
  return index < 0 ? undefined : { ...candidate, unknown: 0, misfits: 0, isGuess: false, house }
}
