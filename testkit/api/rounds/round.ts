import type { Cast } from '../cast'
import type { Size } from '../fill/sizes'

export interface Round extends Cast {
  size: Size
  /** Rounds are numbered from 0. */
  number: number
}

export const pageOf = (rows: number): number => Math.min(rows, 50)

export const many = (count: number, things: string): string => `${count.toLocaleString('en')} ${things}`
