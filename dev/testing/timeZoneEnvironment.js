import { TestEnvironment } from 'jest-environment-node'

const ORIGINAL_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone

function setTimeZone(timeZone) {
  process.env.TZ = timeZone
}

/**
 * A Jest environment with a global `setTimeZone(name)`. A spec sees only a copy of `process.env`,
 * so assigning `TZ` there has no effect on `Date`.
 */
export default class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup()
    this.global.setTimeZone = setTimeZone
  }

  async teardown() {
    setTimeZone(ORIGINAL_TIME_ZONE)
    await super.teardown()
  }
}
