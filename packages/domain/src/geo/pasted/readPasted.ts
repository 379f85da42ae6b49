import type { Unread } from '../geocoder'
import { joinParts } from '../splitAddress'
import { findCoordinates, looksLikeCoordinates } from './coordinates'
import { LINKS } from './link'
import { type LinkedPlace, readMapLink } from './mapLinks'

export interface Pasted extends LinkedPlace {
  /** What to search for. It holds no link and no coordinates. */
  words: string
  /** What was written around the place, such as "blue gate". */
  remark: string
  hasLink: boolean
  unread?: Unread
}

const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g
/** "Coordinates:" or "Come here:" */
const LEAD_IN = /(^|[,.;!] )[^\d,.;!]*:[ ([]*$/
const LOOSE_ENDS = /^[ .,;:!?)\]}>»"]+|[ .,;:([{<«"–—-]+$/g
/** A space after the latitude would end a link that was written by hand. */
const SPLIT_PAIR = /([=:/@]-?\d+\.\d+,) (?=-?\d+\.\d)/g
const PLUS_CODE = /\b[2-9CFGHJMPQRVWX]{4,8}\+[2-9CFGHJMPQRVWX]{2,3}\b/i

const tidy = (parts: string[]): string => joinParts(...parts.map((part) => part.replace(LOOSE_ENDS, '')))

function readWords(text: string): Omit<Pasted, 'hasLink'> {
  const found = findCoordinates(text)
  if (found) return { pin: found.point, words: '', remark: tidy([found.before.replace(LEAD_IN, ''), found.after]) }
  if (looksLikeCoordinates(text)) return { words: '', remark: '', unread: 'coordinates' }
  if (PLUS_CODE.test(text)) return { words: tidy(text.split(PLUS_CODE)), remark: '', unread: 'coordinates' }
  return { words: text, remark: '' }
}

/** Takes a search text apart into a point, a map's view and words. Plain words come back as they are. */
export function readPasted(pasted: string): Pasted {
  const text = pasted.replace(INVISIBLE, '').replace(/\s+/g, ' ').replace(SPLIT_PAIR, '$1').trim()
  const links = text.match(LINKS)?.map(readMapLink)
  if (!links) return { ...readWords(text), hasLink: false }

  const link = links.find(({ pin }) => pin) ?? links.find(({ view, words }) => view || words) ?? {}
  const around = readWords(tidy(text.split(LINKS).map((part) => part.replace(LEAD_IN, ''))))
  const remark = around.words || around.remark
  const pin = link.pin ?? around.pin
  if (pin) return { pin, words: '', remark, hasLink: true }

  const { words } = readWords(link.words ?? '')
  if (words) return { view: link.view, words, remark, hasLink: true }
  return { view: link.view, words: around.words, remark: '', hasLink: true, unread: link.view ? undefined : 'link' }
}
