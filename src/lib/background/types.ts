type Job = () => Promise<unknown>

export type RunInBackground = (jobs: readonly Job[]) => void
