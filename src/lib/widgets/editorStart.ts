import type { StackParams } from '@/lib/routes'

import { isPremiumKind, widgetKinds, widgetSizes } from './kinds'
import { newStyle, stylesOfKind, type WidgetStyle } from './styles'
import type { WidgetState } from './types'

interface Start {
  initial: WidgetStyle
  others: WidgetStyle[]
}

/** What the editor opens on. A link can ask for anything, so the limits are checked here. */
export function editorStart(
  { styles, premium }: Pick<WidgetState, 'styles' | 'premium'>,
  asked: StackParams['WidgetEditor'],
): Start | 'locked' | 'missing' {
  const kind = widgetKinds.find((each) => each === asked.kind)
  if (!kind) return 'missing'
  const saved = stylesOfKind(styles, kind)
  const style = asked.styleId
    ? saved.find(({ id }) => id === asked.styleId)
    : newStyle(kind, saved)
  if (!style) return 'missing'

  const isFree = !isPremiumKind(kind) && style === (saved[0] ?? style)
  if (!premium && !isFree) return 'locked'
  const size = widgetSizes.find((each) => each === asked.size) ?? style.size
  return {
    initial: { ...style, size },
    others: saved.filter((other) => other !== style),
  }
}
