import type { Language } from '../../text/languages'
import type { GazetteerTown } from '../gazetteerData'
import { hasCyrillic, romanise } from './spelling'

/** A town's or country's name for a screen in this language. With no language, it is the map's own name. */
export function townLabel({ names, labels }: Pick<GazetteerTown, 'names' | 'labels'>, language?: Language): string {
  const name = (language && labels?.[language]) ?? names[0] ?? ''
  if (language === 'en') return romanise(name)
  return language === 'kk' && !hasCyrillic(name) ? (labels?.ru ?? name) : name
}
