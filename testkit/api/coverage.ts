/** Routes that are not timed, by how their names start, and why. */
export const EXEMPT: Record<string, string> = {
  'GET /docs': "the API browser's static files",
  'GET /app': "the web app's static files",
}

/** The server's routes that are neither among `called` nor exempt. A HEAD route counts as its GET. */
export function missedRoutes(served: { method: string; url: string }[], called: string[]): string[] {
  const names = new Set(served.map(({ method, url }) => `${method === 'HEAD' ? 'GET' : method} ${url}`))
  const isExempt = (name: string): boolean => Object.keys(EXEMPT).some((start) => `${name}/`.startsWith(`${start}/`))
  return [...names].filter((name) => !called.includes(name) && !isExempt(name))
}
