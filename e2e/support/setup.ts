import { afterAll, afterEach, beforeEach, expect } from 'vitest'

import { closeBrowser, pageErrors } from './browser'
import { checkpoint } from './cleanup'

const undoFile = checkpoint()

beforeEach(({ onTestFinished }) => onTestFinished(checkpoint()))

afterEach(() => {
  expect(pageErrors.splice(0), 'Errors on the page').toEqual([])
})

afterAll(async () => {
  await undoFile()
  await closeBrowser()
})
