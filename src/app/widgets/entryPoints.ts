/** Only Android starts the app for a widget: see this file's twin. */
export function registerWidgetEntryPoints(): void {}
