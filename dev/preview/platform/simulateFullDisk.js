/** Wraps `database` so that transactions and copies fail while the device's `isDiskFull` is set. */
export function simulateFullDisk(database, device) {
  function requireFreeSpace(write) {
    return async (...parameters) => {
      if (device.getState().isDiskFull) throw new Error('database or disk is full')
      return write(...parameters)
    }
  }

  return {
    ...database,
    copy: requireFreeSpace(database.copy),
    async open(fileName) {
      const connection = await database.open(fileName)
      return { ...connection, executeBatch: requireFreeSpace(connection.executeBatch) }
    }
  }
}
