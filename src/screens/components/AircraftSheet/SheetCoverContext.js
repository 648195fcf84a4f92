import { createContext } from 'react'

/**
 * What the aircraft sheet covers, in dp: `sheetTop` is its top edge measured from the top of the
 * tabs, and `panelWidth` is its width at the right edge of a wide window.
 */
export const SheetCoverContext = createContext(null)
export const NO_SHEET_COVER = { sheetTop: Infinity, panelWidth: 0 }
