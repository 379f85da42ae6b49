/** One value of some megabytes that belongs to whoever is signed in. Any call may reject. */
export interface LargeValue<Value> {
  read(): Promise<Value | undefined>
  write(value: Value): Promise<void>
  remove(): Promise<void>
}

/** Text that outlives the app. Any call may throw when the disk is full or storage is blocked. */
export interface Cache {
  get(key: string): string | null
  set(key: string, value: string): void
  remove(key: string): void
  keys(): string[]
}
