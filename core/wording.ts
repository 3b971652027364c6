export function plural(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`
}

/** "Ana, Ben and Cho", or "Ana, Ben and 4 others" past `most` names. */
export function listNames(names: readonly string[], most = 3): string {
  const parts =
    names.length > most
      ? [...names.slice(0, most - 1), plural(names.length - most + 1, 'other')]
      : names
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ')
}
