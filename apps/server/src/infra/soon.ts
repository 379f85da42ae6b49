/** At once on one machine, where a promise for each ping would show in the CPU bill; later on several. */
export type Soon<Value> = Value | Promise<Value>
