export const kk = {
  title: 'Мекенжайларым',
  section: 'Қол астында',
  add: 'Мекенжай қосу',
  full: 'Алдымен біреуін өшіріңіз',
  save: 'Мекенжайды сақтау',
  saveNamed: 'Мекенжайды сақтау: {{address}}',
  rename: 'Жаңа атауы',
  name: 'Атауы',
  usual: { home: 'Үй', warehouse: 'Қойма', site: 'Нысан' },
  replaces: 'Осы атаумен сақталған мекенжайдың орнын басады: {{address}}.',
  remove: 'Өшіру',
  removeNamed: 'Өшіру: «{{label}}»',
  empty: {
    title: 'Мекенжай әлі жоқ',
    message: 'Жиі керек мекенжайларды қосыңыз. Тапсырыс бергенде олар бірінші тұрады.',
  },
} as const
