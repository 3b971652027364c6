import { useLinkTo } from '@react-navigation/native'
import { useEffect } from 'react'

import { push } from '@/lib/push'

import { linking } from './linking'

/** Follows the link of a tapped notification. Mount it once navigation is ready, or a cold start's tap is lost. */
export function NotificationTaps(): null {
  const linkTo = useLinkTo()
  useEffect(() => {
    const root = linking.config?.path
    return push.onOpen((path) => linkTo(root ? `/${root}/${path}` : `/${path}`))
  }, [linkTo])
  return null
}
