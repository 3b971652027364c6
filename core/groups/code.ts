export const CODE_LENGTH = 6

/** Without the look-alikes 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'

/** The code in whatever was typed or pasted: a code, a link or a whole invitation. */
export function extractCode(text: string): string {
  const linked = [...text.matchAll(/\/join\/([\w-]+)/gi)].at(-1)?.[1]
  return (linked ?? text)
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase()
}

export function inviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/app/join/${code}`
}
