import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import type { TabParams } from '@/lib/routes'

import { CalendarScreen } from '../screens/CalendarScreen'
import { PredictScreen } from '../screens/PredictScreen'
import { SettingsScreen } from '../screens/SettingsScreen'
import { StandingsScreen } from '../screens/StandingsScreen'
import { WidgetsScreen } from '../screens/WidgetsScreen'
import { TabBar } from './TabBar'

const { Navigator, Screen } = createBottomTabNavigator<TabParams>()

export function Tabs(): ReactNode {
  return (
    <Navigator
      initialRouteName="Predict"
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Screen name="Standings" component={StandingsScreen} />
      <Screen name="Calendar" component={CalendarScreen} />
      <Screen name="Predict" component={PredictScreen} />
      <Screen name="Widgets" component={WidgetsScreen} />
      <Screen name="Settings" component={SettingsScreen} />
    </Navigator>
  )
}
