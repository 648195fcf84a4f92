import { defineConfig } from '@playwright/test'

import { BROWSER_CONTEXT_OPTIONS, getLaunchOptions } from './e2e/support/browserOptions'

// Workers inherit the variable. A directory per run lets several runs share a checkout.
process.env.E2E_OUTPUT_DIRECTORY ??= `test-results/${process.pid}`

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  globalSetup: './e2e/support/globalSetup.js',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    ...BROWSER_CONTEXT_OPTIONS,
    actionTimeout: 30000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure'
  }
})
