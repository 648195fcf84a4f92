export function getLogbookFileName(demo) {
  return demo ? 'demo-logbook.sqlite' : 'logbook.sqlite'
}

/** Resolves to the result of `action(connection)` on the file, which it closes in every case. */
export async function withConnection(database, fileName, action) {
  const connection = await database.open(fileName)
  try {
    return await action(connection)
  } finally {
    await connection.close()
  }
}
