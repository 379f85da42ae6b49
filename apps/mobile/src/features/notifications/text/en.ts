export const en = {
  channel: { orders: 'New orders', default: 'Offers, jobs and chat' },
} as const
