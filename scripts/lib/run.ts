import { spawn } from 'node:child_process'
import { once } from 'node:events'

const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

/** Runs a command on this terminal, and throws unless it succeeds. */
export async function run(
  command: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...QUIET_EXPO, ...env },
  })
  const [code] = await once(child, 'exit')
  if (code !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`)
}

/** Runs a script's work. A failure prints its message and sets the exit code. */
export function main(work: () => Promise<void>): void {
  work().catch((error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  })
}
