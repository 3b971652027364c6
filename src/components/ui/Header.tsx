import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useLayoutEffect } from 'react'

/** Sets the navigator's header from inside a screen, once its data is known. */
export function Header({
  title,
  headerRight,
}: Pick<NativeStackNavigationOptions, 'title' | 'headerRight'>): null {
  const navigation = useNavigation()
  useLayoutEffect(() => {
    navigation.setOptions({ title, headerRight })
    return () => navigation.setOptions({ headerRight: undefined })
  }, [navigation, title, headerRight])
  return null
}
