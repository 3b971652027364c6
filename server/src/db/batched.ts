const MAX_BATCH = 500

interface Waiting<Input, Output> {
  input: Input
  resolve(output: Output): void
  reject(error: unknown): void
}

/**
 * Turns concurrent calls into one statement. One runs at a time, and the calls
 * that arrive meanwhile form the next, so no caller gets data older than its call.
 * `run` gives one output for each input, in order.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const queue: Waiting<Input, Output>[] = []
  let draining = false

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      const batch = queue.splice(0, MAX_BATCH)
      try {
        const outputs = await run(batch.map(({ input }) => input))
        batch.forEach(({ resolve }, index) => resolve(outputs[index]!))
      } catch (error) {
        for (const { reject } of batch) reject(error)
      }
    }
    draining = false
  }

  return (input) =>
    new Promise((resolve, reject) => {
      queue.push({ input, resolve, reject })
      if (draining) return
      draining = true
      setImmediate(drain)
    })
}
