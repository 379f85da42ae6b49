export { MoreButton } from './MoreButton'
export { personOn, type SafetyTarget, targetOn } from './target'
export { useHasBlocked, useUnblock } from './useBlocks'
