import { test as baseTest, expect } from '@playwright/test'

import { createAppDriver } from './createAppDriver'

export { expect }

/** Playwright's `test` with an `app` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  baseURL: process.env.PREVIEW_URL,

  async app({ page }, runTest) {
    const app = createAppDriver(page)
    await runTest(app)
    await app.close()
    expect(app.pageErrors, 'uncaught errors in the page').toEqual([])
  }
})
