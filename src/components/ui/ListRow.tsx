import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { space } from '@/constants/scales'
import { useTheme } from '@/hooks/useTheme'

import { Icon, type IconName } from './Icon'
import { Stack } from './Layout'
import { Text, type Tone } from './Text'
import { Touchable } from './Touchable'

interface FrameProps {
  children: ReactNode
  onPress?: () => void
  /** Reads the row out as one sentence. */
  spoken?: string
  /** Tints the row, as for the player's own. Say why in its text too. */
  marked?: boolean
}

/** The padding, tint and press handling of a row in a `ListCard`. */
export function RowFrame({
  children,
  onPress,
  spoken,
  marked,
}: FrameProps): ReactNode {
  const { accentWash } = useTheme()
  const style = [styles.row, marked && { backgroundColor: accentWash }]
  return onPress ? (
    <Touchable aria-label={spoken} onPress={() => onPress()} style={style}>
      {children}
    </Touchable>
  ) : (
    <View
      accessible={Boolean(spoken)}
      role={spoken ? 'group' : undefined}
      aria-label={spoken}
      style={style}
    >
      {children}
    </View>
  )
}

interface Props extends Omit<FrameProps, 'children'> {
  title: string
  detail?: string
  icon?: IconName
  tone?: Tone
  leading?: ReactNode
  /** In place of the chevron that a tappable row has. */
  trailing?: ReactNode
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  ...frame
}: Props): ReactNode {
  return (
    <RowFrame {...frame}>
      {icon && <Icon name={icon} tone={tone} />}
      {leading}
      <Stack grow>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing ?? (frame.onPress && <Icon name="chevron-forward" size={16} />)}
    </RowFrame>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
})
