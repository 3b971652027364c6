import which from 'which'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const HOW_TO_GET_CHROMIUM =
  'Install Chromium (Debian: apt-get install chromium), or set CHROMIUM to the path of any Chrome.'

export function findChromium(): string | undefined {
  const { CHROMIUM } = process.env
  if (!CHROMIUM)
    return NAMES.flatMap((name) => which.sync(name, { nothrow: true }) ?? [])[0]
  const path = which.sync(CHROMIUM, { nothrow: true })
  if (!path) throw new Error(`CHROMIUM is ${CHROMIUM}, which is not a program`)
  return path
}
