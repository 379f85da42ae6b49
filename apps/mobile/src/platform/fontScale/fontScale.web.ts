const DEFAULT_FONT_SIZE = 16

/** react-native-web sizes text in pixels, which ignore the browser's font size, so the app applies it. */
export const BROWSER_SCALE = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE

export const useFontScale = (): number => BROWSER_SCALE
