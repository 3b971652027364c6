import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { font } from '@/constants/scales'
import type { StackParams } from '@/lib/routes'

import { RaceOverviewScreen } from '../screens/RaceOverviewScreen'
import { RenameScreen } from '../screens/RenameScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { StandingDetailScreen } from '../screens/StandingDetailScreen'
import { Tabs } from './Tabs'

const { Navigator, Screen } = createNativeStackNavigator<StackParams>()

export function RootStack(): ReactNode {
  return (
    <Navigator
      screenOptions={{
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: { fontFamily: font.heavy, fontSize: 18 },
      }}
    >
      <Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Screen
        name="StandingDetail"
        component={StandingDetailScreen}
        options={({ route }) => ({
          title: route.params.kind === 'team' ? 'Team' : 'Driver',
        })}
      />
      <Screen
        name="RaceOverview"
        component={RaceOverviewScreen}
        options={{ title: 'Race overview' }}
      />
      <Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: 'Sign in' }}
      />
      <Screen name="Rename" component={RenameScreen} />
    </Navigator>
  )
}
