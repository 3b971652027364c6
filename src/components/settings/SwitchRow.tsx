import { colord } from 'colord'
import type { ReactNode } from 'react'
import { Platform, Switch, View } from 'react-native'

import { ListRow } from '@/components/ui/ListRow'
import { Touchable } from '@/components/ui/Touchable'
import { WHITE } from '@/constants/palette'
import { useTheme } from '@/hooks/useTheme'

interface Props {
  title: string
  detail: string
  isOn: boolean
  disabled: boolean
  onChange: (isOn: boolean) => void
}

// On the web, `disabled` keeps the colours and leaves the row as the one tab stop.
const webOnly = Platform.select({
  web: { activeThumbColor: WHITE, disabled: true },
})

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({
  title,
  detail,
  isOn,
  disabled,
  onChange,
}: Props): ReactNode {
  const { accent, muted } = useTheme()
  return (
    <Touchable
      role="switch"
      aria-label={`${title}, ${detail}`}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        title={title}
        detail={detail}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              {...webOnly}
              value={isOn}
              thumbColor={WHITE}
              trackColor={{
                true: accent,
                false: colord(muted).alpha(0.55).toHex(),
              }}
            />
          </View>
        }
      />
    </Touchable>
  )
}
