import type { Page } from 'playwright-core'

export function choice(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true })
}

export function gallery(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true })
}

/** The colours that the first preview on show is painted in. */
export function previewColors(page: Page) {
  return page
    .getByRole('img', { name: /preview/ })
    .first()
    .evaluate((widget) => ({
      ground: getComputedStyle(widget).backgroundColor,
      band: getComputedStyle(widget.firstElementChild).backgroundColor,
    }))
}
