import { type ReactNode, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { Card } from '@/components/ui/Card'
import { ThemeContext, useTheme } from '@/hooks/useTheme'
import { buildTheme } from '@/lib/theme'

const SQUARE = 18
const COLUMNS = 10
const ROWS = 7

/** A chequered flag that fades away from the top right corner. */
const squares = Array.from({ length: COLUMNS * ROWS }, (_, index) => {
  const [column, row] = [index % COLUMNS, Math.floor(index / COLUMNS)]
  const fade = Math.hypot(column / COLUMNS, row / ROWS)
  return {
    x: (COLUMNS - 1 - column) * SQUARE,
    y: row * SQUARE,
    opacity: (column + row) % 2 === 0 ? 0.13 * (1 - fade) : 0,
  }
}).filter(({ opacity }) => opacity > 0)

/** The hub's leading card, dark in both appearances. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  const { accent } = useTheme()
  const night = useMemo(() => buildTheme('dark', accent), [accent])
  return (
    <ThemeContext value={night}>
      <Card>
        <View aria-hidden style={styles.flag}>
          <Svg width={COLUMNS * SQUARE} height={ROWS * SQUARE}>
            {squares.map((square, index) => (
              <Rect
                key={index}
                {...square}
                width={SQUARE}
                height={SQUARE}
                fill={night.ink}
              />
            ))}
          </Svg>
        </View>
        {children}
      </Card>
    </ThemeContext>
  )
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
})
