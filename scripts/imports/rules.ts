import type { Import } from './readImports'

const describe = ({ from, to }: Import): string => `${from} imports ${to}`

/** The two entries of one folder that an import joins: `a/b/c` to `a/d` joins `a/b` to `a/d`. */
function siblingsOf({ from, to }: Import): [string, string] | null {
  const [source, target] = [from.split('/'), to.split('/')]
  const depth = source.findIndex((name, index) => name !== target[index])
  if (depth === -1) return null
  // An import of a file's own folder is one of that folder's index.
  return [source.slice(0, depth + 1).join('/'), [...target, 'index'].slice(0, depth + 1).join('/')]
}

/** Cycles at run time among the folders and files of one folder, at any depth. Each comes with the imports that make it. */
export function findCycles(imports: Import[]): string[] {
  const graph = new Map<string, Map<string, Import>>()
  for (const edge of imports) {
    const siblings = edge.isTypeOnly ? null : siblingsOf(edge)
    if (siblings) graph.set(siblings[0], (graph.get(siblings[0]) ?? new Map()).set(siblings[1], edge))
  }
  const cycles: string[] = []
  const visited = new Set<string>()
  function visit(node: string, trail: { node: string; edge: Import }[]): void {
    const start = trail.findIndex((step) => step.node === node)
    if (start !== -1) {
      const steps = trail.slice(start)
      const ring = [...steps.map((step) => step.node), node].join(' → ')
      cycles.push([`Import cycle: ${ring}`, ...steps.map(({ edge }) => describe(edge))].join('\n  '))
    }
    if (visited.has(node)) return
    visited.add(node)
    for (const [next, edge] of graph.get(node) ?? []) visit(next, [...trail, { node, edge }])
  }
  for (const node of graph.keys()) visit(node, [])
  return cycles
}

/** Imports, of types too, that lead to a higher floor. `floors` lists the top-level entries from the highest down. */
export function findUpwardImports(imports: Import[], floors: string[]): string[] {
  const entryOf = (path: string): string => path.split('/')[0] ?? ''
  const floorOf = (path: string): number => floors.indexOf(entryOf(path))
  const unlisted = new Set(imports.flatMap(({ from, to }) => [from, to]).filter((path) => floorOf(path) === -1))
  if (unlisted.size > 0) return [...new Set([...unlisted].map(entryOf))].map((entry) => `Not a floor: ${entry}`)
  return imports.filter(({ from, to }) => floorOf(to) < floorOf(from)).map((edge) => `Upward: ${describe(edge)}`)
}
