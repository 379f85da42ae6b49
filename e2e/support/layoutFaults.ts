/**
 * Runs in the page, and lists what a reader would find cut off or out of reach on the topmost screen.
 * `usersText` may be shortened with an ellipsis; the app's own words may not.
 */
export function layoutFaults(usersText: string[]): string[] {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body
  const faults = new Set<string>()
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : [])
  const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[`overflow${axis}`])
  const isPageFixed = getComputedStyle(document.body).overflowY === 'hidden'
  const isShown = (element) => element.checkVisibility() && !element.closest('.maplibregl-map, [data-sonner-toaster]')

  function boxesOf(node, start = 0, end = node.length) {
    const range = document.createRange()
    range.setStart(node, start)
    range.setEnd(node, end)
    return [...range.getClientRects()].filter(({ width }) => width > 0)
  }

  function checkText(node) {
    const element = node.parentElement
    const words = node.data.trim()
    const chain = ancestors(element)
    if (!words || !isShown(element) || usersText.some((text) => words.includes(text))) return
    const { overflow, fontSize } = getComputedStyle(element)
    const spare = Number.parseFloat(fontSize) / 2
    const overflows =
      element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + spare
    if (overflow !== 'visible' && overflows) return faults.add(`clipped: ${words}`)
    // What follows a soft hyphen is measured with the hyphen, on the line before.
    for (const { 0: word, index } of node.data.matchAll(/(?<![\u00ad\p{L}\d])[\p{L}\d]+/gu)) {
      const lines = new Set(boxesOf(node, index, index + word.length).map(({ top }) => Math.round(top)))
      if (lines.size > 1) faults.add(`broken word: ${word}`)
    }
    if (chain.some((parent) => scrolls(parent, 'X'))) return
    const frame = element.closest('[role=button], [role=radio], [role=tab]')?.getBoundingClientRect()
    const left = Math.max(0, frame?.left ?? 0)
    const right = Math.min(innerWidth, frame?.right ?? innerWidth)
    // A space at the end of a line hangs over the edge.
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const boxes = boxesOf(node, index, index + word.length)
      if (boxes.some((box) => box.left < left - 1 || box.right > right + 1)) faults.add(`too wide: ${words}`)
      const isPinned = isPageFixed && !chain.some((parent) => scrolls(parent, 'Y'))
      if (isPinned && boxes.some((box) => box.top < -spare || box.bottom > innerHeight + spare)) {
        faults.add(`off the screen: ${words}`)
      }
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) checkText(walker.currentNode)

  for (const element of root.querySelectorAll('div')) {
    const isSqueezed = element.scrollHeight > element.clientHeight + 1 && element.clientHeight < innerHeight / 5
    if (isSqueezed && scrolls(element, 'Y') && isShown(element))
      faults.add(`no room to scroll: ${element.clientHeight} px`)
  }
  return [...faults]
}
