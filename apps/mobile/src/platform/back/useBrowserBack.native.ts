/** On a phone, a modal receives Back without help. */
export function useBrowserBack(_onBack: () => void): void {}
