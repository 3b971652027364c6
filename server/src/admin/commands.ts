import type { Endpoint } from '@core/api'
import { slots } from '@core/schemas/predictions'

import { adminApi, overrideNames } from './api'
import { type Client, CommandError, createClient } from './client'
import { columns, describeFeed, describeRound, describeRounds } from './reports'

interface Command {
  /** Its arguments. `[X]` may be left out, and `X...` takes all that remain. */
  usage: string
  does: string
  run(call: Client, words: string[]): Promise<string>
}

const driversIn = (words: string[]) =>
  words.flatMap((word) => word.split(/[\s,;]+/)).filter(Boolean)

function exactly(count: number, words: string[], what: string): string[] {
  const drivers = driversIn(words)
  if (drivers.length === count) return drivers
  throw new CommandError(
    `Name ${count} drivers, not ${drivers.length}: ${what}`,
  )
}

/** A command on the round that its first word names. */
function onRound(
  endpoint: Endpoint & Pick<typeof adminApi.round, 'reply'>,
  bodyOf?: (words: string[]) => object,
): Command['run'] {
  return async (call, [id = '', ...words]) =>
    describeRound(
      await call(endpoint, {
        params: { id },
        body: bodyOf?.(words),
      }),
    )
}

const commands: Record<string, Command> = {
  status: {
    usage: '',
    does: "Show the feed's state",
    run: async (call) => describeFeed(await call(adminApi.feed)),
  },
  sync: {
    usage: '',
    does: 'Read the feed now, and score what is new',
    run: async (call) => {
      const feed = await call(adminApi.sync)
      const outcome = feed.changed ? 'Loaded a new release' : 'No new release'
      return `${outcome}\n${describeFeed(feed)}`
    },
  },
  rounds: {
    usage: '[SEASON]',
    does: "List a season's rounds and overrides",
    run: async (call, [season]) =>
      describeRounds(
        await call(adminApi.rounds, { query: season ? { season } : {} }),
      ),
  },
  round: { usage: 'ROUND', does: 'Show a round', run: onRound(adminApi.round) },
  result: {
    usage: 'ROUND DRIVER...',
    does: 'Set the result: P1, P2, P3, then pole',
    run: onRound(adminApi.setResult, (words) => {
      const drivers = exactly(slots.length, words, 'P1, P2, P3, then pole')
      return Object.fromEntries(slots.map((slot, at) => [slot, drivers[at]]))
    }),
  },
  lock: {
    usage: 'ROUND TIME...',
    does: 'Set the lock: a time with its zone, or "now"',
    run: onRound(adminApi.setLock, (words) => ({ locksAt: words.join(' ') })),
  },
  entries: {
    usage: 'ROUND DRIVER...',
    does: 'Replace the entry list',
    run: onRound(adminApi.setEntries, (words) => ({
      drivers: driversIn(words),
    })),
  },
  swap: {
    usage: 'ROUND DRIVER...',
    does: 'On the entry list, replace the first driver with the second',
    run: onRound(adminApi.swapEntry, (words) => {
      const [leaving, joining] = exactly(2, words, 'who leaves, then who joins')
      return { leaving, joining }
    }),
  },
  cancel: {
    usage: 'ROUND',
    does: 'Cancel a round, and void its picks',
    run: onRound(adminApi.setCancellation, () => ({ cancelled: true })),
  },
  keep: {
    usage: 'ROUND',
    does: 'Keep a round, even if the feed drops it',
    run: onRound(adminApi.setCancellation, () => ({ cancelled: false })),
  },
  clear: {
    usage: 'ROUND OVERRIDE',
    does: `Let the feed decide again: ${overrideNames.join(', ')}`,
    run: async (call, [id = '', typed = '']) => {
      const override = overrideNames.find(
        (name) => name === typed.toLowerCase(),
      )
      if (!override)
        throw new CommandError(
          `Cannot clear "${typed}". Name one of ${overrideNames.join(', ')}`,
        )
      return describeRound(
        await call(adminApi.clear, { params: { id, override } }),
      )
    },
  },
  'reset-name': {
    usage: 'NAME...',
    does: "Replace a player's display name with a neutral one",
    run: async (call, words) => {
      const body = { name: words.join(' ') }
      const { name } = await call(adminApi.resetPlayerName, { body })
      return `The player is now called ${name}`
    },
  },
  'reset-group': {
    usage: 'CODE...',
    does: "Replace a group's name, given its code, link or id",
    run: async (call, words) => {
      const body = { group: words.join(' ') }
      const { name } = await call(adminApi.resetGroupName, { body })
      return `The group is now called ${name}`
    },
  },
  refund: {
    usage: 'ACCOUNT...',
    does: "Make a sandbox store account's purchase inactive",
    run: async (call, words) => {
      const body = { account: words.join(' ') }
      const { transactionId } = await call(adminApi.refund, { body })
      return `Refunded ${transactionId}`
    },
  },
}

const HELP = [
  'Usage: admin COMMAND, with ADMIN_TOKEN set and the server running',
  columns(
    Object.entries(commands).map(([name, { usage, does }]) => [
      `  ${name} ${usage}`,
      does,
    ]),
  ),
  'ROUND is an id, such as 2026-miami. DRIVER is a code, such as VER.',
].join('\n\n')

function fits(usage: string, count: number): boolean {
  const wanted = usage.split(' ').filter(Boolean)
  const required = wanted.filter((word) => !word.startsWith('['))
  return (
    count >= required.length &&
    (usage.endsWith('...') || count <= wanted.length)
  )
}

/** Carries out a command line, and gives what to print. Throws a CommandError if it is refused. */
export async function runCommand(
  args: string[],
  env: Record<string, string | undefined>,
): Promise<string> {
  const [typed = 'help', ...words] = args
  const name = typed.toLowerCase()
  if (name === 'help' || args.includes('--help') || name === '-h') return HELP

  const command = Object.hasOwn(commands, name) ? commands[name] : undefined
  if (!command) throw new CommandError(`No command "${typed}"\n\n${HELP}`)
  if (!fits(command.usage, words.length))
    throw new CommandError(`Usage: admin ${name} ${command.usage}`.trim())
  return command.run(createClient(env), words)
}
