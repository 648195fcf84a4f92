import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { waitForPersistence } from './renderApp'

const FILE_OPERATION_TIMEOUT_MS = 20000

/** Presses the element with `role` and `name`, and lets the app react. */
export async function pressByRole(app, role, name) {
  fireEvent.press(screen.getByRole(role, { name }))
  await app.advanceClock(1)
}

/** Presses the button with each of `names` in turn. */
export async function pressButtons(app, ...names) {
  for (const name of names) await pressByRole(app, 'button', name)
}

/** Replaces the text of the field with `label`, and lets the app react. */
export async function enterText(app, label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await app.advanceClock(1)
}

/** Waits until no progress dialog is open. File operations take real time, not simulated time. */
export function waitForProgressEnd() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0), {
    timeout: FILE_OPERATION_TIMEOUT_MS
  })
}

/** Resolves to the slice `sliceName` as it is in persistent storage. */
export async function readStoredSlice({ platform }, sliceName) {
  await waitForPersistence()
  const slices = JSON.parse(await platform.settingsStorage.getItem('persist:root'))
  return JSON.parse(slices[sliceName])
}
