import anyAscii from 'any-ascii'
import { hasGlyph } from './fonts'

/** Controls, joiners, direction marks, and the parts that only vary an emoji. */
const UNSEEN = /[\p{Cc}\p{Me}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu
/** The font has drawings of its own at private codes, which are not what the writer saw. */
const PRIVATE = /\p{Co}/gu

/** A letter or a mark may have no sound to spell. Anything else leaves a sign that it was there. */
const inLatin = (character: string): string => anyAscii(character) || (/[\p{L}\p{M}]/u.test(character) ? '' : '?')

/**
 * Text that the font can draw, on one line, since a run of breaks could make a row taller than a page.
 * Fonts for every script would be far larger than the product, so the rest is spelt in Latin letters.
 */
export function printable(text: string): string {
  const plain = text
    .normalize()
    .replace(/[\t-\r\u0085\u2028\u2029 ]+/g, ' ')
    .replace(UNSEEN, '')
    .replace(PRIVATE, '?')
    // Armenian writes "u" with two letters, which one by one would give "ow".
    .replace(/ու/g, 'u')
    .replace(/Ո[ւՒ]/g, 'U')
  return Array.from(plain, (character) => (hasGlyph(character) ? character : inLatin(character))).join('')
}
