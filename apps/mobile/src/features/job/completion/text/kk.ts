export const kk = {
  stillRunning: '{{day}}-ауысым әлі жүріп жатыр',
  running: 'Ол қазір аяқталады. Жұмыс уақыты: {{time}}.',
  forgotten: 'Басталғанына тәуліктен асты, сондықтан {{time}} деп жазылады.',
  unworked: 'Сағаты жазылмаған ауысым: {{number}}/{{shifts}}',
  priceStays: 'Олар бәрібір бағаға кіреді.',
  toConfirm: 'Растауды күткен ауысым: {{number}}',
  disputed: 'Даулы ауысым: {{number}}',
  stops: 'Өтілмеген аялдама: {{number}}',
  change: {
    title: 'Өзгеріс жауап күтуде',
    price: 'Жаңа сома {{total}} жауап күтуде',
    message: 'Жұмысты аяқтасаңыз, өзгеріс жойылады.',
  },
} as const
