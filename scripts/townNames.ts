// Model-labelled corrections to GeoNames, by country and then by a town's main name.
type Corrections = Record<string, Record<string, string>>

/** GeoNames has this regional capital under the name that it lost in 1991. */
export const RENAMED_TOWNS: Corrections = { KZ: { Shevchenko: 'Aktau' } }

/** Where choosing by spelling gives a former name, or that of another language written in the same letters. */
export const RUSSIAN_NAMES: Corrections = {
  KZ: {
    Oral: 'Уральск',
    Petropavl: 'Петропавловск',
    Zhezqazghan: 'Жезказган',
    Soran: 'Сарань',
    Chu: 'Шу',
    Aral: 'Аральск',
    Chardara: 'Шардара',
    Chiili: 'Шиели',
    Taiynsha: 'Тайынша',
    Asyqata: 'Асыката',
    Zaysan: 'Зайсан',
  },
  RU: {
    Bratsk: 'Братск',
    Kolomna: 'Коломна',
    'Petropavlovsk-Kamchatsky': 'Петропавловск-Камчатский',
    'Kirovo-Chepetsk': 'Кирово-Чепецк',
    Peterhof: 'Петергоф',
    Raduzhny: 'Радужный',
    Mirny: 'Мирный',
    Udachny: 'Удачный',
  },
  BY: {
    Hrodna: 'Гродно',
    Babruysk: 'Бобруйск',
    Mazyr: 'Мозырь',
    Navapolatsk: 'Новополоцк',
    Maladziečna: 'Молодечно',
    Polatsk: 'Полоцк',
    Svyetlahorsk: 'Светлогорск',
    Rechytsa: 'Речица',
    Kobryn: 'Кобрин',
    Kalinkavichy: 'Калинковичи',
    Byaroza: 'Берёза',
    Dzyarzhynsk: 'Дзержинск',
    Pastavy: 'Поставы',
    Bykhaw: 'Быхов',
    Shchuchyn: 'Щучин',
    Stowbtsy: 'Столбцы',
    Lyasny: 'Лесной',
    Klimavichy: 'Климовичи',
    Ashmyany: 'Ошмяны',
    Zhytkavichy: 'Житковичи',
  },
  KG: { Balykchy: 'Балыкчы', 'Kara Suu': 'Кара-Суу' },
  UZ: {
    Olmaliq: 'Алмалык',
    Bekobod: 'Бекабад',
    Guliston: 'Гулистан',
    Denov: 'Денау',
    Koson: 'Касан',
    Beruniy: 'Беруни',
  },
  TJ: { Khujand: 'Худжанд', Konibodom: 'Канибадам' },
  TM: { Ashgabat: 'Ашхабад', Daşoguz: 'Дашогуз' },
}
