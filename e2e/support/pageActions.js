import { readFile } from 'node:fs/promises'

/** Presses the button whose accessible name equals the string `name` or matches the pattern. */
export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click()
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click()
}

export function acceptDisclaimer(page) {
  return page.getByRole('checkbox', { name: 'I understand' }).click()
}

/** Presses a button that shares a file, and resolves to the bytes of that file. */
export async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download')
  await pressButton(page, buttonName)
  return readFile(await (await downloadPromise).path())
}

/** Presses a button that opens the document picker, and picks a file with the bytes of `buffer`. */
export async function chooseFile(page, buttonName, buffer) {
  const chooserPromise = page.waitForEvent('filechooser')
  await pressButton(page, buttonName)
  const chooser = await chooserPromise
  await chooser.setFiles({ name: 'backup.sqlite', mimeType: 'application/octet-stream', buffer })
}
