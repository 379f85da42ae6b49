// How people write a Russian house number, modelled without the matcher's grammar.
import type { Random } from '../random'

const PART_WORDS: Record<string, string[]> = {
  с: ['с', ' с', ' с ', ' с.', 'стр', ' стр ', ' стр. ', ' стр.', ', стр. ', ' строение ', ', строение ', 'c', ' c'],
  к: ['к', ' к', ' к ', ' к.', ', к. ', ' кор. ', ' корп ', ' корп. ', ', корп.', ' корпус ', ', корпус '],
  вл: ['вл', 'вл ', 'вл. ', 'влад. ', 'владение '],
}
const ENGLISH_WORDS = [' bldg ', ', bldg. ', ' bld. ', ', building ']
const PART = /(?: (с|к)|^(вл))(?=\d)/g

export const hasParts = (number = ''): boolean => number.search(PART) >= 0

/** "13 с20" as "13с20", "13, стр. 20" and so on. */
export const respell = (number: string, random: Random): string =>
  number.replace(PART, (found) => random.pick(PART_WORDS[found.trim()] ?? []))

export const inEnglish = (number: string, random: Random): string =>
  number.replace(/ [ск](?=\d)/g, () => random.pick(ENGLISH_WORDS))

/** "Большой Златоустинский переулок" as "Б. Златоустинский переулок" or "Златоустинский Бол. переулок". */
export function withShortQualifier(street: string, random: Random): string | undefined {
  const [both, qualifier = '', name] =
    /((?:Больш|Мал|Средн|Верхн|Нижн|Стар|Нов)(?:[оыи]й|[ая]я)) (\p{Lu}\S+)/u.exec(street) ?? []
  if (!both) return undefined
  const short = random.pick([`${qualifier[0]}.`, qualifier[0], `${qualifier.slice(0, 3)}.`])
  return street.replace(both, random.pick([`${short} ${name}`, `${qualifier[0]}.${name}`, `${name} ${short}`]))
}
