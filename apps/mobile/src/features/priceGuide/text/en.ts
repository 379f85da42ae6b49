export const en = {
  usually: { trip: 'Usually {{range}}', shift: 'Usually {{range}} a shift' },
  fromOrders: 'From completed orders like this nearby',
  fromRates: {
    trip: 'From the starting rates that providers here post',
    shift: 'From the rates that providers here post',
  },
} as const
