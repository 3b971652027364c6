import { lazy, type ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

function Missing(): ReactNode {
  return (
    <Text variant="caption" tone="muted" align="center">
      {"The graph didn't load. Reload the page to try again."}
    </Text>
  )
}

/** Skia is a large download, and has to be running before the graph is imported. */
export const LazyLine = lazy(async () => {
  try {
    const skia =
      await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb')
    await skia.LoadSkiaWeb({ locateFile: (file) => `/app/${file}` })
    return await import('./Line')
  } catch {
    return { default: Missing }
  }
})
