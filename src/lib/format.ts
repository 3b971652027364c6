import type { Session } from '@core/schemas/season'
import { DAY, HOUR, MINUTE, SECOND } from '@core/time'

/** "Sat 7 Mar, 05:00", in the device's zone and conventions. */
export function formatMoment(moment: string | number): string {
  return new Date(moment).toLocaleString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  })
}

/** A calendar date such as 2026-03-08, which is the same in every zone. */
export function formatDate(date: string): string {
  return new Date(date).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  })
}

/** "Sat 05:00", where the weekend is known. */
export function formatWeekdayTime(moment: string): string {
  return new Date(moment).toLocaleString(undefined, {
    weekday: 'short',
    hour: 'numeric',
    minute: '2-digit',
  })
}

export function formatStart({ startsAt, date }: Session): string {
  if (startsAt) return formatMoment(startsAt)
  return date ? `${formatDate(date)}, TBC` : 'TBC'
}

/** The two largest units: "2d 5h", "5h 12m" or "12m 30s". */
export function formatTimeLeft(milliseconds: number): string {
  const left = Math.max(0, milliseconds)
  const days = Math.floor(left / DAY)
  const hours = Math.floor((left % DAY) / HOUR)
  const minutes = Math.floor((left % HOUR) / MINUTE)
  if (days > 0) return `${days}d ${hours}h`
  if (hours > 0) return `${hours}h ${minutes}m`
  return `${minutes}m ${Math.floor((left % MINUTE) / SECOND)}s`
}

/** For text that ticks by the minute: what a countdown shows during that minute. */
export function formatMinutesLeft(milliseconds: number): string {
  const minutes = Math.ceil(milliseconds / MINUTE) - 1
  return minutes < 1
    ? 'under a minute'
    : formatTimeLeft(minutes * MINUTE).replace(' 0s', '')
}

export function formatSigned(value: number): string {
  if (value === 0) return '0'
  return value > 0 ? `+${value}` : `−${-value}`
}

export function flagOf(countryCode: string): string {
  const REGIONAL_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0)
  return String.fromCodePoint(
    ...[...countryCode].map((letter) => REGIONAL_OFFSET + letter.charCodeAt(0)),
  )
}
