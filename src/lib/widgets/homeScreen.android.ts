import { requestWidgetUpdate } from 'react-native-android-widget'

import { serverNow } from '@/lib/api/serverClock'

import { drawWidget } from './android/layout'
import { kindFacts, widgetKinds } from './kinds'
import type { HomeScreen } from './types'

export const homeScreen: HomeScreen = {
  async show(state) {
    for (const kind of widgetKinds)
      await requestWidgetUpdate({
        widgetName: kindFacts[kind].nativeName,
        renderWidget: (info) => drawWidget(state, info, serverNow()),
      })
  },
}
