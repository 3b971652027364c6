import type { Locator, Page } from 'playwright-core'

type Scope = Page | Locator
type Text = string | RegExp

/** The navigators keep the screens underneath in the page, hidden from screen readers. */
function shown(scope: Scope, found: Locator) {
  const covered =
    'ancestor::*[@aria-hidden="true"][.//*[@role="button" or @role="heading"]]'
  const page = 'page' in scope ? scope.page() : scope
  return found
    .filter({ visible: true })
    .filter({ hasNot: page.locator(`xpath=${covered}`) })
}

/** Whatever shows this text now. A string matches in part, in any letter case. */
export function text(scope: Scope, wanted: Text) {
  return shown(scope, scope.getByText(wanted))
}

/** A string is the button's whole name. */
export function button(scope: Scope, name: Text) {
  return scope.getByRole('button', { name, exact: true })
}

async function waitFor(scope: Scope, wanted: Text, present: boolean) {
  const state = present ? 'attached' : 'detached'
  try {
    await text(scope, wanted).first().waitFor({ state })
  } catch (cause) {
    const page = 'page' in scope ? scope.page() : scope
    const content = await page.locator('body').innerText()
    const problem = present ? 'never appeared' : 'never went away'
    throw new Error(`"${wanted}" ${problem} on ${page.url()}:\n${content}`, {
      cause,
    })
  }
}

/** Waits for each text. A failure prints what the page says instead. */
export async function see(scope: Scope, ...texts: Text[]) {
  for (const wanted of texts) await waitFor(scope, wanted, true)
}

/** Waits until each text is gone. A page that is still loading passes, so `see` something first. */
export async function seeNo(scope: Scope, ...texts: Text[]) {
  for (const wanted of texts) await waitFor(scope, wanted, false)
}
