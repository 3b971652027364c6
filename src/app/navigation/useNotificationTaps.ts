import { useLinkTo } from '@react-navigation/native'
import { useEffect } from 'react'

import { push } from '@/lib/push'

import { linking } from './linking'

/** Follows the link of a tapped notification. Mounted once, inside a navigator. */
export function useNotificationTaps(): void {
  const linkTo = useLinkTo()
  useEffect(() => {
    const root = linking.config?.path
    return push.onOpen((path) => linkTo(root ? `/${root}/${path}` : `/${path}`))
  }, [linkTo])
}
