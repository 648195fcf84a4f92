import { useState } from 'react'

import { cancelRestore, commitRestore, stageRestore } from '../../logbook'
import { usePlatform, useSession } from '../../session'
import { parseBackupSettings } from '../../store'

const IDLE = { step: 'idle' }

/** Picks a file and validates its logbook and its settings. Only a valid backup stays staged. */
async function stageBackup({ database, files }, onProgress) {
  const contents = await stageRestore({ database, files, onProgress })
  if (contents.kind !== 'ok') return contents
  const settingsResult = parseBackupSettings(contents.settings)
  if (settingsResult.kind !== 'ok') await cancelRestore(database)
  return { ...contents, ...settingsResult }
}

/**
 * `state.step` is `idle`, `checking` with a `fraction`, `confirming` or `done` with the `backup`,
 * `replacing`, or `failed` with a `problem`. Nothing changes before `confirmRestore`.
 */
export function useRestore() {
  const platform = usePlatform()
  const session = useSession()
  const [state, setState] = useState(IDLE)

  async function chooseFile() {
    const setFraction = (fraction) => setState({ step: 'checking', fraction })
    setFraction(null)
    const backup = await stageBackup(platform, setFraction).catch(() => ({ kind: 'unavailable' }))
    if (backup.kind === 'ok') setState({ step: 'confirming', backup })
    else setState(backup.kind === 'cancelled' ? IDLE : { step: 'failed', problem: backup.kind })
  }

  async function confirmRestore() {
    setState({ step: 'replacing' })
    // Opening the logbook again completes the restore and applies the settings.
    const nextState = await session
      .runWhileClosed(() => commitRestore(platform.database))
      .then(
        () => ({ step: 'done', backup: state.backup }),
        () => ({ step: 'failed', problem: 'unavailable' })
      )
    setState(nextState)
  }

  function dismissRestore() {
    setState(IDLE)
    // A file that cannot be removed now is removed at the next launch.
    cancelRestore(platform.database).catch(() => {})
  }

  return { state, chooseFile, confirmRestore, dismissRestore }
}
