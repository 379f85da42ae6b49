/** The nearest-rank percentile, as in `percentile(times, 99)`. */
export function percentile(samples: readonly number[], rank: number): number {
  const sorted = Float64Array.from(samples).sort()
  return sorted[Math.max(0, Math.ceil((sorted.length * rank) / 100) - 1)] ?? Number.NaN
}

/** Three significant digits, or the whole number. */
export const figure = (value: number): string =>
  value.toLocaleString('en', Math.abs(value) >= 100 ? { maximumFractionDigits: 0 } : { maximumSignificantDigits: 3 })

export function table(headings: string[], rows: (string | number)[][]): string {
  const line = (cells: (string | number)[]): string =>
    `| ${cells.map((cell) => (typeof cell === 'number' ? figure(cell) : cell)).join(' | ')} |`
  return [line(headings), `${'|---'.repeat(headings.length)}|`, ...rows.map(line)].join('\n')
}
