import which from 'which'

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'
]

export const BROWSER_CONTEXT_OPTIONS = { locale: 'en-US', timezoneId: 'America/Los_Angeles' }

/** Launch options for `CHROMIUM_PATH`, else an installed Chromium or Chrome, else Playwright's. */
export function getLaunchOptions() {
  const installedPath = CHROMIUM_COMMANDS.map((command) =>
    which.sync(command, { nothrow: true })
  ).find(Boolean)
  return { executablePath: process.env.CHROMIUM_PATH ?? installedPath }
}
