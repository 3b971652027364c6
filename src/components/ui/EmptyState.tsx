import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { radius, space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Stack } from './Layout'
import { Text } from './Text'

interface Props {
  icon: IconName
  title: string
  detail?: string
  /** What to do next. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  detail,
  children,
}: Props): ReactNode {
  const { accentWash } = useTheme()
  return (
    <Stack gap="md" style={styles.frame}>
      <View style={[styles.disc, { backgroundColor: accentWash }]}>
        <Icon name={icon} size={28} tone="accentInk" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" align="center">
          {detail}
        </Text>
      ) : null}
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    paddingVertical: space.lg,
  },
  disc: { alignSelf: 'center', padding: space.lg, borderRadius: radius.pill },
})
