import { lazy, type ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

function Missing(): ReactNode {
  return (
    <Text variant="caption" tone="muted" align="center">
      {"The graph couldn't be drawn. The list has every round."}
    </Text>
  )
}

/** Skia is a large download, and has to be running before the graph is imported. */
export const LazyLine = lazy(async () => {
  // Without WebGL, Skia throws from a layout callback, where nothing can catch it.
  if (!document.createElement('canvas').getContext('webgl2'))
    return { default: Missing }
  try {
    const { LoadSkiaWeb } =
      await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb')
    await LoadSkiaWeb({ locateFile: (file) => `/app/${file}` })
    return await import('./Line')
  } catch {
    return { default: Missing }
  }
})
