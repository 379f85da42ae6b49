import { themes } from '../src/ui/theme'

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => Number.parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b)
  return (lighter + 0.05) / (darker + 0.05)
}

const TEXT_ON = {
  ground: ['ink', 'inkMuted', 'stop', 'go'],
  surface: ['ink', 'inkMuted', 'stop', 'go', 'outline'],
  sunken: ['ink', 'inkMuted'],
  noticeSoft: ['ink', 'inkMuted', 'stop'],
  goSoft: ['ink', 'go'],
  stopSoft: ['ink', 'stop'],
  signal: ['onSignal'],
  stop: ['surface'],
  bar: ['onBar', 'onBarMuted', 'signal'],
}

test.each(['light', 'dark'])('text meets WCAG AA on each of its grounds in the %s theme', (name) => {
  const { colors } = themes[name]
  const faint = Object.entries(TEXT_ON).flatMap(([ground, inks]) =>
    inks.filter((ink) => contrast(colors[ink], colors[ground]) < 4.5).map((ink) => `${ink} on ${ground}`),
  )
  expect(faint).toEqual([])
})
