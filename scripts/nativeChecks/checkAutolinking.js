import assert from 'node:assert/strict'
import { existsSync } from 'node:fs'

import { readProjectFile, resolveProjectPath } from '../projectFiles'
import { runReactNative } from './runReactNative'

const APPLICATION_ID = 'com.rooftopradar.app'

const hasSourceDirectory = (packageName, platform) =>
  existsSync(resolveProjectPath('node_modules', packageName, platform))

/** Checks that the CLI finds both projects and links every dependency that has native sources. */
export function checkAutolinking() {
  const { project, dependencies } = JSON.parse(runReactNative(['config']))
  assert.equal(project.android.applicationId, APPLICATION_ID)
  assert.equal(project.ios.sourceDir, resolveProjectPath('ios'))

  const packageNames = Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
  for (const platform of ['android', 'ios']) {
    const unlinkedNames = packageNames.filter(
      (name) => hasSourceDirectory(name, platform) && !dependencies[name]?.platforms[platform]
    )
    assert.ok(unlinkedNames.length === 0, `Not linked on ${platform}: ${unlinkedNames.join(', ')}`)
  }
}
