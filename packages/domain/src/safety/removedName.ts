const lettersOf = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '')

/** Other case, spacing or punctuation does not make a removed name a new one. */
export const isRemovedName = (name: string, removedName: string | null): boolean =>
  removedName !== null && lettersOf(name) === lettersOf(removedName)
