import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { create, type Font, type GlyphRun } from 'fontkit'
import { LRUCache } from 'lru-cache'

type Shaped = Pick<GlyphRun, 'glyphs' | 'positions'>

const { resolve } = createRequire(import.meta.url)
const LETTERS_KEPT = 20_000

const readFont = (file: string): Font => create(readFileSync(resolve(`@expo-google-fonts/inter/${file}.ttf`))) as Font
const regular = readFont('400Regular/Inter_400Regular')
const bold = readFont('700Bold/Inter_700Bold')
/** Both weights have the same ones. */
const codePoints = new Set(regular.characterSet.filter((codePoint) => regular.hasGlyphForCodePoint(codePoint)))

export const hasGlyph = (character: string): boolean => codePoints.has(character.codePointAt(0) ?? 0)

/**
 * Parsing a font and shaping its words is nine tenths of the cost of a receipt, so every receipt shares both.
 * PDFKit takes a parsed font wherever it takes a path, though its types do not say so.
 */
function sharedFont(font: Font): string {
  const words = new LRUCache<string, Shaped>({
    maxSize: LETTERS_KEPT,
    sizeCalculation: (_, word) => word.length + 1,
    // Contextual alternates are slow, and would turn a typed "->" into an arrow.
    memoMethod: (word) => font.layout(word, { calt: false }),
  })
  function layout(word: string): Shaped & { advanceWidth: number } {
    const { glyphs, positions } = words.memo(word)
    return {
      glyphs,
      // PDFKit scales these in place.
      positions: positions.map((position) => ({ ...position })),
      get advanceWidth() {
        return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0)
      },
    }
  }
  return Object.create(font, { layout: { value: layout } })
}

export const REGULAR = sharedFont(regular)
export const BOLD = sharedFont(bold)
