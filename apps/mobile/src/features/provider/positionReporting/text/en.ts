export const en = {
  hidden: 'Your position is hidden',
  hiddenHint: 'The client sees it again when you start a shift.',
  share: 'Share my position',
  shared: 'The client sees where you are',
  stop: 'Stop sharing',
  link: 'The client made a tracking link. Anyone with it sees you when the client does.',
  online: 'You are still online as a provider',
  onJob: 'You are still on a job',
  tracked: 'Your position is being sent.',
} as const
