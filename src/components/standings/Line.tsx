import type { ReactNode } from 'react'
import { LineGraph } from 'react-native-graph'

import type { LineProps } from './types'

export default function Line({ values, top, color }: LineProps): ReactNode {
  return (
    <LineGraph
      accessible
      role="img"
      aria-label={`Graph of the total after each round: ${values.slice(1).join(', ')}`}
      animated={false}
      // The graph takes only dates along its x axis.
      points={values.map((value, index) => ({ value, date: new Date(index) }))}
      range={{ y: { min: 0, max: top } }}
      color={color}
      style={{ flex: 1 }}
    />
  )
}
