import { registerRootComponent } from 'expo'

import { App } from '@/app/App'
import { startBackgroundWork } from '@/app/background'

startBackgroundWork()
registerRootComponent(App)
