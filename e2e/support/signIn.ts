import type { Page } from 'playwright-core'

import { button } from './text'

/** Fills in the development provider's page, once the app has led there. */
export async function continueAs(page: Page, account: string) {
  await page.getByLabel('Account', { exact: true }).fill(account)
  await button(page, 'Continue').click()
}
