import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const HOW_TO_GET_CHROMIUM =
  'Install Chromium (Debian: apt-get install chromium), or set CHROMIUM to the path of any Chrome.'

export function findChromium(): string | undefined {
  const chosen = process.env.CHROMIUM
  if (!chosen)
    return NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0]
  const path = which.sync(chosen, { nothrow: true })
  if (!path) throw new Error(`CHROMIUM is ${chosen}, which is not a program`)
  return path
}
