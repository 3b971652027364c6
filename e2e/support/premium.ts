import type { Page } from 'playwright-core'

import { button } from './text'

/** From the Premium screen, through the sandbox's sheet. */
export async function buyAs(page: Page, account: string) {
  await button(page, 'Buy for $4.99').click()
  await page.getByLabel('Sandbox account').fill(account)
  await button(page, 'Confirm purchase').click()
}

export async function restoreAs(page: Page, account: string) {
  await button(page, 'Restore purchase').click()
  await page.getByLabel('Sandbox account').fill(account)
  await button(page, 'Find my purchase').click()
}
