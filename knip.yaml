$schema: https://unpkg.com/knip@6/schema.json

entry:
  - server/src/feed/worker.ts # started by its path, in a thread
