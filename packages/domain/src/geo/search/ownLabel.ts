import type { Candidate } from './rankCandidates'

const squeezed = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\s,]+/g, ' ')
    .trim()

/** The house whose label is the text. Mappers write numbers that no grammar reads, such as "5 блок А". */
export function findByLabel(text: string, ranked: Candidate[]): Candidate | undefined {
  const label = squeezed(text)
  for (const candidate of ranked) {
    const { gazetteer, entry } = candidate
    const street = entry.houses && squeezed(entry.names[0] ?? '')
    if (!street || !label.includes(street)) continue
    const town = gazetteer.townLabels(entry).find((name) => label.endsWith(squeezed(name)))
    if (town === undefined) continue
    const key = label
      .slice(0, label.lastIndexOf(squeezed(town)))
      .replace(street, '')
      .trim()
    const index = entry.houses?.numbers.findIndex((number) => squeezed(number) === key) ?? -1
    if (index >= 0)
      return { ...candidate, unknown: 0, misfits: 0, isGuess: false, house: { key, index, isUnfinished: false } }
  }
  return undefined
}
