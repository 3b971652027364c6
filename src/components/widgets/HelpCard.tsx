import type { ReactNode } from 'react'
import { Platform } from 'react-native'

import { Card, Section } from '@/components/ui/Card'
import { Row } from '@/components/ui/Layout'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/scales'

const steps = Platform.select({
  ios: [
    'Touch and hold the home screen, then tap Edit and Add Widget, or +. Widgets need iOS 17 or later.',
    'Find Formula One Widget, swipe to a widget and size, and add it.',
    'It takes your default style. For another, touch and hold it, tap Edit Widget and type the style’s name.',
  ],
  android: [
    'Touch and hold the home screen, then tap Widgets.',
    'Find Formula One Widget, drag a widget into place and choose its style.',
    'Touch and hold it, then drag its edges to make it small, medium or large.',
  ],
  default: [
    'Open the app on your phone or tablet. A browser can only preview widgets, and styles saved here stay here.',
    'Touch and hold the home screen, then tap Add Widget on iOS, or Widgets on Android.',
    'Find Formula One Widget and choose one.',
  ],
})

export function HelpCard(): ReactNode {
  return (
    <Section title="Add a widget">
      <Card>
        {steps.map((step, index) => (
          <Row key={step} style={{ alignItems: 'flex-start' }}>
            <Text
              variant="number"
              tone="accentInk"
              style={{ minWidth: space.lg, flexShrink: 0 }}
            >
              {index + 1}
            </Text>
            <Text>{step}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  )
}
