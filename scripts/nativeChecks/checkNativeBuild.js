// Usage: npm run check:native
// Runs the steps of both release builds that need neither Xcode nor the Android SDK.

import { rmSync } from 'node:fs'

import { createTemporaryDirectory } from '../createTemporaryDirectory'
import { checkAutolinking } from './checkAutolinking'
import { checkBundle } from './checkBundle'
import { checkCodegen } from './checkCodegen'

const outputDirectory = createTemporaryDirectory()
try {
  checkAutolinking()
  console.log('Autolinking passed')
  for (const platform of ['android', 'ios']) {
    checkCodegen(platform, outputDirectory)
    console.log(`Codegen for ${platform} passed`)
    checkBundle(platform, outputDirectory)
    console.log(`Release bundle for ${platform} passed`)
  }
} finally {
  rmSync(outputDirectory, { recursive: true })
}
