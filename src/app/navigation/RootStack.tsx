import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { font } from '@/constants/scales'
import type { StackParams } from '@/lib/routes'

import { RenameScreen } from '../screens/RenameScreen'
import { SignInScreen } from '../screens/SignInScreen'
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
        name="SignIn"
        component={SignInScreen}
        options={{ title: 'Sign in' }}
      />
      <Screen name="Rename" component={RenameScreen} />
    </Navigator>
  )
}
