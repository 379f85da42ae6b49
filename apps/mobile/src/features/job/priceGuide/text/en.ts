export const en = {
  usually: { trip: 'Usually {{range}}', shift: 'Usually {{range}} a shift' },
  fromOrders: 'From completed orders like this nearby',
  fromRates: {
    trip: 'From local providers’ starting rates',
    shift: 'From local providers’ posted rates',
  },
} as const
