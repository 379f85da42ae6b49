/** Stops cleanly on SIGTERM or Ctrl+C. npm passes a signal on, so the same one can arrive twice. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  void signalled.then(stop).then(() => process.exit(0))
}
