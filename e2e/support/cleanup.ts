type Cleanup = () => Promise<unknown>

const cleanups: Cleanup[] = []

/** What a test starts ends with the test, and what `beforeAll` starts ends with the file. */
export function defer(cleanup: Cleanup) {
  cleanups.push(cleanup)
}

/** Gives a function that undoes whatever is deferred from now on, latest first. */
export function checkpoint() {
  const kept = cleanups.length
  return async () => {
    while (cleanups.length > kept) await cleanups.pop()!()
  }
}
