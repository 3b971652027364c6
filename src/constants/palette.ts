export type Scheme = 'light' | 'dark'

const light = {
  ground: '#F1F5F9',
  card: '#FFFFFF',
  inset: '#E8EDF4',
  raised: '#FFFFFF',
  line: '#DDE4ED',
  ink: '#0F172A',
  muted: '#526076',
  good: '#13703A',
  goodWash: '#DCF5E4',
  near: '#8A4B08',
  nearWash: '#FDF0CE',
  bad: '#B91C2C',
  badWash: '#FDE5E7',
  scrim: 'rgba(2, 6, 23, 0.55)',
}
export type Palette = typeof light

const dark: Palette = {
  ground: '#050A17',
  card: '#111A2E',
  inset: '#1D2941',
  raised: '#46587A',
  line: '#26334D',
  ink: '#F1F5F9',
  muted: '#9DABC1',
  good: '#5BE08E',
  goodWash: '#10362A',
  near: '#FBC75B',
  nearWash: '#3A2E14',
  bad: '#FF8F98',
  badWash: '#401A27',
  scrim: 'rgba(0, 0, 0, 0.7)',
}

export const palettes: Record<Scheme, Palette> = { light, dark }

export const WHITE = '#FFFFFF'
export const BLACK = '#000000'

/** The six free accents. The first is the default. */
export const accents = [
  { name: 'Orange', hex: '#FF6A1F' },
  { name: 'Red', hex: '#E10600' },
  { name: 'Blue', hex: '#2563EB' },
  { name: 'Green', hex: '#16A34A' },
  { name: 'Purple', hex: '#7C3AED' },
  { name: 'Teal', hex: '#0D9488' },
] as const

/** For the other players' lines in a chart. */
export const seriesColors: Record<Scheme, readonly string[]> = {
  light: ['#0369A1', '#86198F', '#3F6212', '#854D0E', '#334155'],
  dark: ['#38BDF8', '#E879F9', '#A3E635', '#FDE047', '#CBD5E1'],
}
