export { archiveLogbook, deleteDemoLogbook, openLogbook } from './openLogbook.js'
export { compactSearchText } from './storage/searchTerms.js'
export { createBackup } from './transfer/backup.js'
export { exportLogbookCsv } from './transfer/exportLogbookCsv.js'
export {
  cancelRestore,
  commitRestore,
  confirmRestoredSettings,
  stageRestore
} from './transfer/restore.js'
