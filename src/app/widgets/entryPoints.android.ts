import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
} from 'react-native-android-widget'

import { serverNow } from '@/lib/api/serverClock'
import { drawWidget } from '@/lib/widgets/android/layout'
import { placeStyle, readWidgetState } from '@/stores/widgets'

import { PlacementScreen } from './PlacementScreen'

/** Android starts the app without its screens to draw a widget, or to set one up. */
export function registerWidgetEntryPoints(): void {
  registerWidgetTaskHandler(
    async ({ widgetAction, widgetInfo, renderWidget }) => {
      if (widgetAction === 'WIDGET_DELETED')
        return placeStyle(widgetInfo.widgetId)
      const state = await readWidgetState()
      renderWidget(drawWidget(state, widgetInfo, serverNow()))
    },
  )
  registerWidgetConfigurationScreen(PlacementScreen)
}
