import { colord } from 'colord'
import { type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker'

import { Field } from '@/components/ui/Field'
import { Stack } from '@/components/ui/Layout'
import { radius, size, space } from '@/constants/scales'
import { parseHex } from '@/lib/accents'

interface Props {
  value: string
  onChange: (hex: string) => void
}

export default function CustomColorPicker({
  value,
  onChange,
}: Props): ReactNode {
  const [typed, setTyped] = useState<string | null>(null)

  function type(text: string): void {
    setTyped(text)
    const hex = parseHex(text)
    if (hex) onChange(hex)
  }

  function drag({ hex }: { hex: string }): void {
    setTyped(null)
    onChange(colord(hex).alpha(1).toHex().toUpperCase())
  }

  const isUnreadable = typed !== null && !parseHex(typed)
  return (
    <Stack gap="md">
      <ColorPicker
        value={value}
        onCompleteJS={drag}
        boundedThumb
        thumbSize={28}
        sliderThickness={size.touch}
        style={styles.picker}
      >
        <Panel1 accessibilityLabel="Shade" style={styles.panel} />
        <HueSlider accessibilityLabel="Hue" style={styles.slider} />
      </ColorPicker>
      <Field
        label="Hex code"
        autoCapitalize="characters"
        value={typed ?? value}
        error={isUnreadable ? 'Use six hex digits, such as #00A3E0' : undefined}
        onChangeText={type}
        onBlur={() => setTyped(null)}
      />
    </Stack>
  )
}

const styles = StyleSheet.create({
  picker: { gap: space.md },
  panel: { height: 140, borderRadius: radius.md },
  slider: { borderRadius: radius.pill },
})
