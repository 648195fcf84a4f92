export { archiveLogbook, deleteDemoLogbook, openLogbook } from './openLogbook'
export { compactSearchText } from './storage/searchTerms'
export { createBackup } from './transfer/backup'
export { exportLogbookCsv } from './transfer/exportLogbookCsv'
export {
  cancelRestore,
  commitRestore,
  confirmRestoredSettings,
  stageRestore
} from './transfer/restore'
