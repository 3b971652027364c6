import { Capsule, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui'
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers'
import type { WidgetEnvironment } from 'expo-widgets'
import type { ReactElement } from 'react'

import type { Line, Stripe, Words } from '../types'
import type { EntryProps } from './timeline'

/**
 * Babel turns this function into a string, which the widget extension runs. It
 * can use its arguments and the names imported from @expo/ui, and nothing else:
 * no other module, and no syntax that needs a Babel helper, such as spread.
 * Backslashes are lost on the way.
 */
export function layout(
  props: EntryProps | Record<string, never>,
  environment: WidgetEnvironment<{ style: string }>,
): ReactElement {
  'widget'
  // The system draws its placeholder without props.
  if (!props.styles)
    return (
      <Text modifiers={[containerBackground('clear', 'widget')]}>
        Open the app once to load data
      </Text>
    )

  const { metrics, styles, contents, clockOffset } = props
  const fold = (name: string): string =>
    name.normalize('NFKC').toLowerCase().replace(/ +/g, ' ').trim()
  const typed = fold(environment.configuration.style)
  const named = typed
    ? styles.find((each) => fold(each.name) === typed)
    : styles[0]
  const content = named
    ? contents[named.contents[environment.widgetFamily]!]!
    : props.unknownStyle

  // A tinted home screen paints fills and text alike, and StandBy drops the background.
  const mode = environment.widgetRenderingMode
  const isTinted = mode === 'accented' || mode === 'vibrant'
  const isBare =
    isTinted ||
    (environment as { showsContainerBackground?: boolean })
      .showsContainerBackground === false
  const colors = isBare
    ? props.bareColors
    : (named ?? styles[0]!).colors[environment.colorScheme ?? 'light']
  const bandInk = isBare ? colors.ink : colors.onAccent

  // The library applies a Text's modifiers twice, so none of them may add up, as padding would.
  function drawCell(cell: Words | Stripe, key: number): ReactElement {
    if ('stripe' in cell)
      return (
        <Capsule
          key={key}
          modifiers={[
            foregroundStyle(cell.stripe),
            frame({ width: metrics.stripeWidth, height: metrics.stripeHeight }),
          ]}
        />
      )
    const alignment = cell.right ? 'trailing' : 'leading'
    const modifiers = [
      font({ size: cell.size, weight: cell.bold ? 'bold' : 'medium' }),
      monospacedDigit(),
      foregroundStyle(colors[cell.tone]),
      lineLimit(cell.lines ?? 1),
      minimumScaleFactor(cell.until ? 0.5 : 0.8),
    ]
    if (cell.width === 'fill')
      modifiers.push(frame({ maxWidth: Infinity, alignment }))
    else if (cell.width) modifiers.push(frame({ width: cell.width, alignment }))
    else modifiers.push(layoutPriority(1))
    if (!cell.until)
      return (
        <Text key={key} modifiers={modifiers}>
          {cell.text}
        </Text>
      )

    // A timer has no days, so further off the time left is in words.
    const lower = environment.date
    const upper = new Date(cell.until - clockOffset)
    return upper.getTime() - lower.getTime() > 24 * 60 * 60 * 1000 ? (
      <Text key={key} modifiers={modifiers} date={upper} dateStyle="relative" />
    ) : (
      <Text
        key={key}
        modifiers={modifiers}
        timerInterval={{ lower, upper }}
        countsDown
      />
    )
  }

  function drawLine(line: Line, key: number): ReactElement {
    return (
      <HStack
        key={key}
        spacing={metrics.cellGap}
        modifiers={[
          line.stretch
            ? frame({ minHeight: 0, maxHeight: Infinity })
            : layoutPriority(1),
        ]}
      >
        {line.cells.length > 0 ? line.cells.map(drawCell) : <Spacer />}
      </HStack>
    )
  }

  function drawBandText(text: string, weight: 'heavy' | 'semibold') {
    return (
      <Text
        modifiers={[
          font({ size: metrics.bandText, weight }),
          foregroundStyle(bandInk),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    )
  }

  return (
    <VStack
      spacing={0}
      modifiers={[
        accessibilityElement('ignore'),
        accessibilityLabel(content.spoken),
        containerBackground(colors.card, 'widget'),
        widgetURL(content.url),
      ]}
    >
      <HStack
        modifiers={[
          padding({ horizontal: metrics.side }),
          frame({ height: metrics.band }),
          background(isBare ? 'clear' : colors.accent),
        ]}
      >
        {drawBandText(content.title, 'heavy')}
        <Spacer minLength={0} />
        {drawBandText(content.note, 'semibold')}
      </HStack>
      <HStack
        spacing={metrics.columnGap}
        modifiers={[
          padding({
            horizontal: metrics.side,
            top: metrics.top,
            bottom: metrics.bottom,
          }),
        ]}
      >
        {content.columns.map((lines, key) => (
          <VStack
            key={key}
            spacing={metrics.lineGap}
            modifiers={[frame({ maxWidth: Infinity, maxHeight: Infinity })]}
          >
            {lines.map(drawLine)}
          </VStack>
        ))}
      </HStack>
    </VStack>
  )
}
