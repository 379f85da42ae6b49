import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native'

const light = {
  ground: '#EDEEEA',
  surface: '#FFFFFF',
  sunken: '#E2E3DE',
  ink: '#141511',
  inkMuted: '#565850',
  rule: '#CFD1C9',
  outline: '#74766D',
  signal: '#FFCC00',
  onSignal: '#141511',
  /** Yellow needs an edge to stand out from a light ground. */
  signalEdge: '#141511',
  bar: '#141511',
  onBar: '#FFFFFF',
  onBarMuted: '#B0B2A8',
  go: '#0B6B34',
  goSoft: '#DDF2E3',
  stop: '#B81D13',
  stopSoft: '#FCE4E1',
  noticeSoft: '#FFF3BF',
  scrim: '#00000099',
}

export type Colors = typeof light
export type ColorName = keyof Colors

const dark: Colors = {
  ground: '#111210',
  surface: '#1D1E1B',
  sunken: '#2A2B27',
  ink: '#F3F3EE',
  inkMuted: '#B0B2A8',
  rule: '#3A3C36',
  outline: '#8B8D83',
  signal: '#FFD21F',
  onSignal: '#141511',
  signalEdge: '#FFD21F',
  bar: '#000000',
  onBar: '#F3F3EE',
  onBarMuted: '#B0B2A8',
  go: '#5FD68C',
  goSoft: '#15301F',
  stop: '#FF8A7E',
  stopSoft: '#3B1A16',
  noticeSoft: '#39310C',
  scrim: '#000000B3',
}

export interface Theme {
  colors: Colors
  dark: boolean
}

export const themes = { light: { colors: light, dark: false }, dark: { colors: dark, dark: true } }

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export type Space = keyof typeof space

export const radius = 4
/** The smallest touch target, sized for a gloved thumb. */
export const TARGET = 48
/** The height of a main button that a driver presses in the cab. */
export const GLOVE_TARGET = 68
export const COLUMN_WIDTH = 560
export const SIGN_FONT = 'FiraSansCondensed-Bold'

export const useTheme = (): Theme => themes[useColorScheme() === 'dark' ? 'dark' : 'light']

export const useIsWide = (): boolean => useWindowDimensions().width >= 840

/** A hook for styles that use colours. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { light: StyleSheet.create(describe(light)), dark: StyleSheet.create(describe(dark)) }
  return function useStyles() {
    return sheets[useTheme().dark ? 'dark' : 'light']
  }
}
