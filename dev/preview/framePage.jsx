import { createRoot } from 'react-dom/client'

import { createSessionDeviceStore } from './device/createDeviceStore'
import { PreviewFrame } from './frame/PreviewFrame'
import { loadFonts } from './loadFonts'

loadFonts()
createRoot(document.getElementById('frame')).render(
  <PreviewFrame device={createSessionDeviceStore()} />
)
