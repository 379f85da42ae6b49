export const ru = {
  client: {
    title: 'Ваши заказы',
    emptyTitle: 'Заказов пока нет',
    emptyMessage: 'Разместите заказ, и исполнители рядом предложат свои цены.',
  },
  provider: {
    title: 'Ваши заказы',
    emptyTitle: 'Заказов пока нет',
    emptyMessage: 'Выйдите на линию и предложите цену. Полученные заказы появятся здесь.',
  },
  newOrder: 'Новый заказ',
  postAgain: 'Повторить заказ',
  completed: 'Выполнен',
  expired: 'Срок истёк',
  expiredWhy: 'Ни одно предложение не было принято вовремя.',
  cancelledBy: {
    you: 'Отменён вами',
    client: 'Отменён заказчиком',
    provider: 'Отменён исполнителем',
    moderator: 'Отменён модератором',
  },
  paidDirectly: 'Заказчик платит исполнителю напрямую. Комиссии нет.',
  yourReview: 'Ваш отзыв',
  clientReview: 'Отзыв заказчика',
  rate: 'Оценить работу',
  editReview: 'Изменить отзыв',
} as const
