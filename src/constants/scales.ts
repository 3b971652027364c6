import type { TextStyle } from 'react-native'

export const space = {
  hair: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const

export const radius = { sm: 8, md: 12, lg: 20, xl: 26, pill: 999 } as const

export const size = {
  touch: 44,
  tabBar: 64,
  /** From this window width, screens may use two columns. */
  tablet: 760,
  narrowPage: 640,
  widePage: 1080,
} as const

export const shadow = {
  floating: '0 8px 24px rgba(2, 6, 23, 0.2)',
} as const

export const font = {
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const

function face(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  more?: TextStyle,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, ...more }
}

const tabular: TextStyle = { fontVariant: ['tabular-nums'] }

export const typeScale = {
  display: face(font.heavy, 32, 38, { letterSpacing: -1, ...tabular }),
  title: face(font.heavy, 22, 28, { letterSpacing: -0.5 }),
  heading: face(font.bold, 17, 22, { letterSpacing: -0.2 }),
  body: face(font.medium, 15, 21),
  strong: face(font.bold, 15, 21),
  number: face(font.heavy, 16, 21, tabular),
  caption: face(font.medium, 13, 18),
  label: face(font.bold, 13, 18, tabular),
  overline: face(font.bold, 11, 15, {
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  }),
  tab: face(font.bold, 11, 14, { letterSpacing: -0.2 }),
}
export type TypeVariant = keyof typeof typeScale
