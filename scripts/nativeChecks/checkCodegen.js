import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '../projectFiles'
import { runReactNative } from './runReactNative'

const EXPECTED_FILE_NAMES = {
  android: 'NativeFoldPostureSpec.java',
  ios: 'RCTAppDependencyProvider.mm'
}

/** Runs codegen for `platform`, and checks for a file that the app's native sources import. */
export function checkCodegen(platform, outputDirectory) {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`)
  runReactNative([
    'codegen',
    `--path=${ROOT_DIRECTORY}`,
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`
  ])

  const expectedName = EXPECTED_FILE_NAMES[platform]
  const filePaths = readdirSync(codegenDirectory, { recursive: true })
  assert.ok(
    filePaths.some((filePath) => path.basename(filePath) === expectedName),
    `Codegen for ${platform} did not write ${expectedName}`
  )
}
