/** Opens a screen of the installed app, from a widget or a web page. */
export function appLink(path: string): string {
  return `formulaonewidget://${path}`
}
