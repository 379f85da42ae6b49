import ipaddr from 'ipaddr.js'

/** The key by which rate limits count an address. One subscriber gets a whole IPv6 /64, so that is one key. */
export function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown'
  const parsed = ipaddr.process(address)
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString()
}
