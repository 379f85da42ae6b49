/** Quiet greys from the app's look. Nothing here is yellow or black: those belong to the markers and the route. */
const light = {
  ground: '#E9EBE4',
  residential: '#E2E3DE',
  industrial: '#DEDDD9',
  green: '#CDDFBD',
  wood: '#C2D7B4',
  water: '#A9C9D9',
  building: '#CECFC8',
  buildingEdge: '#BCBEB5',
  street: '#FAFAF7',
  mainRoad: '#FFFFFF',
  distantRoad: '#B4B7AC',
  streetEdge: '#C9CBC2',
  mainRoadEdge: '#9C9F94',
  rail: '#8B8D83',
  border: '#B4B7AC',
  placeText: '#3A3C36',
  text: '#4A4C45',
  waterText: '#33586A',
  limitText: '#B81D13',
  halo: '#F6F7F3',
}

export type Palette = typeof light

const dark: Palette = {
  ground: '#222320',
  residential: '#272824',
  industrial: '#2B2B29',
  green: '#263524',
  wood: '#223222',
  water: '#1A3442',
  building: '#343631',
  buildingEdge: '#3F413A',
  street: '#464841',
  mainRoad: '#63655C',
  distantRoad: '#565850',
  streetEdge: '#1D1E1B',
  mainRoadEdge: '#141511',
  rail: '#686A61',
  border: '#4A4C45',
  placeText: '#DADBD3',
  text: '#C0C2B8',
  waterText: '#86AEC2',
  limitText: '#FF8A7E',
  halo: '#171815',
}

export const PALETTES = { light, dark }
export type Theme = keyof typeof PALETTES
