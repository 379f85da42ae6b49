const SLICE_MS = 8
const ITEMS_PER_CLOCK_CHECK = 16

/** Runs `work` on each item in short slices, so that a server keeps answering and a screen keeps drawing. */
export async function forEachInSlices<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
  let sliceStart = Date.now()
  let count = 0
  for (const item of items) {
    work(item)
    if (++count % ITEMS_PER_CLOCK_CHECK > 0 || Date.now() - sliceStart < SLICE_MS) continue
    await new Promise((resolve) => setTimeout(resolve, 0))
    sliceStart = Date.now()
  }
}
