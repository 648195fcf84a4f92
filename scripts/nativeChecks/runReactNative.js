import { spawnSync } from 'node:child_process'

import { ROOT_DIRECTORY } from '../projectFiles'

/** Runs the React Native CLI and returns its standard output. Throws on a non-zero exit code. */
export function runReactNative(args) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('react-native/cli.js'), ...args],
    { cwd: ROOT_DIRECTORY, encoding: 'utf8' }
  )
  if (status !== 0) throw new Error(`react-native ${args[0]} exited with ${status}:\n${stderr}`)
  return stdout
}
