export const en = {
  title: 'Earnings',
  note: 'You collect this money directly from your clients. We take no fee.',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  week: '{{from}} – {{to}}',
  jobs_one: '{{count}} job',
  jobs_other: '{{count}} jobs',
  empty: { title: 'No earnings yet', message: 'Each job that you complete appears here.', action: 'Find work' },
} as const
