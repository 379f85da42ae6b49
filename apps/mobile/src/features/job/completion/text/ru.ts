export const ru = {
  stillRunning: 'Смена {{day}} ещё идёт',
  running: 'Она закончится сейчас. Отработано: {{time}}.',
  forgotten: 'Она началась больше суток назад, поэтому запишем {{time}}.',
  unworked: 'Смен без часов: {{number}} из {{shifts}}',
  priceStays: 'Они всё равно входят в цену.',
  toConfirm: 'Смен ждёт подтверждения: {{number}}',
  disputed: 'Оспоренных смен: {{number}}',
  stops: 'Остановок не пройдено: {{number}}',
  change: {
    title: 'Изменение ждёт ответа',
    price: 'Новый итог {{total}} ждёт ответа',
    message: 'Если завершить заказ, изменение отменится.',
  },
} as const
