/** Makes calls of `work` wait their turn. A failure does not hold up the next. */
export function oneAtATime<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let last = Promise.resolve()
  return (...args) => {
    const run = (): Promise<void> => work(...args)
    last = last.then(run, run)
    return last
  }
}
