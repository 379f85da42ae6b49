/** A modal on a phone hears of Back by itself. */
export function useBrowserBack(_onBack: () => void): void {}
