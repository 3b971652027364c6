import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Platform } from 'react-native'

import { Crashed } from '@/components/ui/Crashed'
import { font } from '@/constants/scales'
import type { StackParams } from '@/lib/routes'

import { LeaderboardScreen } from '../screens/LeaderboardScreen'
import { PredictEntryScreen } from '../screens/PredictEntryScreen'
import { PremiumScreen } from '../screens/PremiumScreen'
import { RaceOverviewScreen } from '../screens/RaceOverviewScreen'
import { RenameScreen } from '../screens/RenameScreen'
import { SignInScreen } from '../screens/SignInScreen'
import { StandingDetailScreen } from '../screens/StandingDetailScreen'
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen'
import { ChallengesScreen } from '../screens/ChallengesScreen'
import { NewGroupScreen } from '../screens/NewGroupScreen'
import { EnterCodeScreen } from '../screens/EnterCodeScreen'
import { JoinScreen } from '../screens/JoinScreen'
import { GroupScreen } from '../screens/GroupScreen'
import { GroupRoundScreen } from '../screens/GroupRoundScreen'
import { HeadToHeadScreen } from '../screens/HeadToHeadScreen'
import { WhatIfScreen } from '../screens/WhatIfScreen'
import { InviteScreen } from '../screens/InviteScreen'
import { ManageGroupScreen } from '../screens/ManageGroupScreen'
import { RenameGroupScreen } from '../screens/RenameGroupScreen'
import { WidgetEditorScreen } from '../screens/WidgetEditorScreen'
import { Tabs } from './Tabs'
import { WebHeader } from './WebHeader'

const { Navigator, Screen } = createNativeStackNavigator<StackParams>()

export function RootStack(): ReactNode {
  return (
    <Navigator
      screenLayout={({ children }) => (
        <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
      )}
      screenOptions={{
        header:
          Platform.OS === 'web'
            ? (props) => <WebHeader {...props} />
            : undefined,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTitleStyle: { fontFamily: font.heavy, fontSize: 18 },
      }}
    >
      <Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
      <Screen
        name="PredictEntry"
        component={PredictEntryScreen}
        options={{ title: 'My picks' }}
      />
      <Screen name="Leaderboard" component={LeaderboardScreen} />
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
      <Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: 'Delete account' }}
      />
      <Screen name="Challenges" component={ChallengesScreen} />
      <Screen
        name="NewGroup"
        component={NewGroupScreen}
        options={{ title: 'Create a group' }}
      />
      <Screen
        name="EnterCode"
        component={EnterCodeScreen}
        options={{ title: 'Join a group' }}
      />
      <Screen
        name="Join"
        component={JoinScreen}
        options={{ title: 'Join a group' }}
      />
      <Screen name="Group" component={GroupScreen} />
      <Screen
        name="GroupRound"
        component={GroupRoundScreen}
        options={{ title: 'Round' }}
      />
      <Screen
        name="HeadToHead"
        component={HeadToHeadScreen}
        options={{ title: 'Head to head' }}
      />
      <Screen
        name="WhatIf"
        component={WhatIfScreen}
        options={{ title: 'What if' }}
      />
      <Screen
        name="Invite"
        component={InviteScreen}
        options={{ title: 'Invite friends' }}
      />
      <Screen
        name="ManageGroup"
        component={ManageGroupScreen}
        options={{ title: 'Manage group' }}
      />
      <Screen
        name="RenameGroup"
        component={RenameGroupScreen}
        options={{ title: 'Rename group' }}
      />
      <Screen
        name="WidgetEditor"
        component={WidgetEditorScreen}
        options={{ title: 'Widget style' }}
      />
      <Screen name="Premium" component={PremiumScreen} />
    </Navigator>
  )
}
