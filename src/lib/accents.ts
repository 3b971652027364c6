import { accents } from '@/constants/palette'

export function isFreeAccent(hex: string): boolean {
  return accents.some((accent) => accent.hex === hex.toUpperCase())
}

/** Without Premium a custom accent shows as the default. The choice itself is kept. */
export function allowedAccent(hex: string, premium: boolean): string {
  return premium || isFreeAccent(hex) ? hex : accents[0].hex
}

/** "#00A3E0" from a code as people type or paste it, or null. */
export function parseHex(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.replace(/\s/g, ''))?.[1]
  return digits ? `#${digits.toUpperCase()}` : null
}
