import { openLogbook } from '../../src/logbook'

/** Opens the real logbook in `database`, runs `writeLogbook(logbook)` and closes it. */
export async function seedLogbook({ database, clock }, writeLogbook) {
  const { logbook } = await openLogbook({ database, clock, demo: false })
  await writeLogbook(logbook)
  await logbook.close()
}
