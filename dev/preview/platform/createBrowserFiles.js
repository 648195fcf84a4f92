function downloadFile(fileName, parts, type) {
  const href = URL.createObjectURL(new Blob(parts, { type }))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  URL.revokeObjectURL(href)
}

/** Resolves to the chosen file, or to null when the dialog is cancelled. */
function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' })
    input.addEventListener('change', () => resolve(input.files[0] ?? null))
    input.addEventListener('cancel', () => resolve(null))
    input.click()
  })
}

/** The `files` member: sharing is a download, and the document picker is a file input. */
export function createBrowserFiles({ database, readFile, writeFile }) {
  return {
    async createTextFile(fileName) {
      const parts = []
      return {
        async append(text) {
          parts.push(new Blob([text]))
        },
        share: async (mimeType) => downloadFile(fileName, parts, mimeType),
        async discard() {
          parts.length = 0
        }
      }
    },

    async shareDatabase(fileName, sharedFileName) {
      downloadFile(sharedFileName, [await readFile(fileName)], 'application/octet-stream')
      await database.remove(fileName)
    },

    async pickDatabase(fileName) {
      const file = await pickFile()
      if (!file) return { kind: 'cancelled' }
      await writeFile(fileName, new Uint8Array(await file.arrayBuffer()))
      return { kind: 'ok' }
    }
  }
}
