export const en = {
  title: 'Earnings',
  note: 'You collect this money directly from your clients. We take no fee.',
  thisWeek: 'This week',
  lastWeek: 'Last week',
  week: '{{from}} – {{to}}',
  jobs_one: '{{count}} job',
  jobs_other: '{{count}} jobs',
  export: 'Export all jobs (CSV)',
  chart: {
    title_one: 'Last {{count}} week',
    title_other: 'Last {{count}} weeks',
    best: 'Best week: {{amount}}',
    bar: 'Week of {{date}}: {{amount}}',
  },
  overtime: 'Overtime: {{amount}}',
  empty: { title: 'No earnings yet', message: 'Each job that you complete appears here.', action: 'Find work' },
} as const
