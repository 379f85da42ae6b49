/** Quiet greys from the app's look. Nothing here is yellow or black: those belong to the markers and the route. */
const light = {
  ground: '#EDEEEA',
  residential: '#E9EAE4',
  industrial: '#E2E1E0',
  green: '#D5E3C8',
  wood: '#C8DABC',
  water: '#B5CFDB',
  building: '#DADBD3',
  buildingEdge: '#CBCDC4',
  street: '#FFFFFF',
  mainRoad: '#FFFFFF',
  streetEdge: '#D5D7CF',
  mainRoadEdge: '#B4B7AC',
  rail: '#A5A89D',
  border: '#B4B7AC',
  placeText: '#3A3C36',
  text: '#565850',
  waterText: '#33586A',
  limitText: '#B81D13',
  halo: '#F6F7F3',
}

export type Palette = typeof light

const dark: Palette = {
  ground: '#1D1E1B',
  residential: '#20211E',
  industrial: '#252526',
  green: '#1F2C1F',
  wood: '#1B2A1D',
  water: '#152C38',
  building: '#2A2B27',
  buildingEdge: '#33352F',
  street: '#3A3C36',
  mainRoad: '#55574F',
  streetEdge: '#181916',
  mainRoadEdge: '#141511',
  rail: '#565850',
  border: '#4A4C45',
  placeText: '#DADBD3',
  text: '#B0B2A8',
  waterText: '#86AEC2',
  limitText: '#FF8A7E',
  halo: '#171815',
}

export const PALETTES = { light, dark }
export type Theme = keyof typeof PALETTES
