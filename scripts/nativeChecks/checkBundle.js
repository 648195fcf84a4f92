import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY, resolveProjectPath } from '../projectFiles'
import { runReactNative } from './runReactNative'

const DEVELOPMENT_SOURCE = /^(\.ci|bench|dev|e2e|scripts)\/|^src\/.*\.spec\.jsx?$/

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}

function listSourcePaths(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
  return sources.map((source) => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'))
}

/** Builds the release bundle of `platform`, checks its sources and compiles it to bytecode. */
export function checkBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`)
  const sourceMapPath = `${bundlePath}.map`
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, platform)}`
  ])

  const sourcePaths = listSourcePaths(sourceMapPath)
  assert.ok(sourcePaths.includes('src/App.jsx'), `The ${platform} source map lacks src/App.jsx`)
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath))
  assert.ok(
    developmentPaths.length === 0,
    `The ${platform} bundle contains development code: ${developmentPaths.join(', ')}`
  )

  const hermescPath = resolveProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform]
  )
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath])
}
