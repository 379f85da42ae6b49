export const en = {
  client: {
    title: 'Your orders',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Post an order, and providers nearby will send you their prices.',
  },
  provider: {
    title: 'Your jobs',
    emptyTitle: 'No jobs yet',
    emptyMessage: 'Go online and send an offer. The jobs that you win are listed here.',
  },
  newOrder: 'New order',
  postAgain: 'Post again',
  completed: 'Completed',
  expired: 'Expired',
  expiredWhy: 'No offer was accepted in time.',
  cancelledBy: {
    you: 'Cancelled by you',
    client: 'Cancelled by the client',
    provider: 'Cancelled by the provider',
    moderator: 'Cancelled by a moderator',
  },
  paidDirectly: 'The client pays the provider directly. The app takes no fee.',
  yourReview: 'Your review',
  clientReview: 'The client’s review',
  rate: 'Rate the provider',
  editReview: 'Edit review',
} as const
