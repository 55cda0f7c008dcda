import type {StyleFamily} from '../api/schema';

/** The first two colors form the checkerboard of a cover and the gradient of an avatar. */
export type Palette = readonly [string, string, string, string];

const red: Palette = ['#7A1733', '#F0503C', '#FFB13D', '#FFE3C2'];
const orange: Palette = ['#3E1C0C', '#D9711C', '#2F9E6B', '#FCE5B8'];
const blue: Palette = ['#101F4F', '#3A68DB', '#E3BE6B', '#EAF0FF'];

export const palettes: Record<StyleFamily, Palette> = {
  salsa: red,
  bachata: red,
  swing: ['#0F3D4C', '#1FA39A', '#F5C242', '#FBF1D8'],
  partner: ['#2A0F1F', '#B3173F', '#E8836B', '#F6DCCB'],
  street: ['#1E1650', '#6A4CF0', '#C6F24E', '#F0EBFF'],
  kizomba: orange,
  world: orange,
  stage: ['#3A1D4D', '#C65FA8', '#F7B6C8', '#FFF0F0'],
  folk: ['#173B26', '#4E9A52', '#E2543E', '#F7F0D9'],
  ballroom: blue,
  miscellaneous: blue,
};
