export const ru = {
  usually: { trip: 'Обычно {{range}}', shift: 'Обычно {{range}} за смену' },
  fromOrders: 'По похожим выполненным заказам рядом',
  fromRates: { trip: 'По начальным расценкам местных исполнителей', shift: 'По расценкам местных исполнителей' },
} as const
