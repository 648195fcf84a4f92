// Usage: npm run check:native
// Runs the steps of both release builds that need neither Xcode nor the Android SDK.

import { mkdtempSync, rmSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { checkAutolinking } from './checkAutolinking'
import { checkBundle } from './checkBundle'
import { checkCodegen } from './checkCodegen'

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'rooftop-radar-native-'))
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
