import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'
import { useSyncExternalStore } from 'react'

import { COLORS } from '../../../src/styles/tokens'
import { DEVICE_SIZES } from './deviceSizes'

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 }

/** Draws the status bar and the home indicator over the app, and sets its safe-area insets. */
export function SystemBars({ device }) {
  const state = useSyncExternalStore(device.subscribe, device.getState)
  const { top, right, bottom, left } = state.areSystemBarsHidden
    ? NO_INSETS
    : DEVICE_SIZES[state.size].insets
  const iconNames = [state.hasWifi ? 'wifi' : 'wifi-off', 'signal-cellular-3', 'battery']

  return (
    <div aria-hidden className="system-bars" style={{ color: COLORS.text }}>
      <style>{`:root { --safe-area: ${top}px ${right}px ${bottom}px ${left}px }`}</style>
      {top > 0 && (
        <div className="status-bar" style={{ height: top }}>
          <span className="status-time" />
          {iconNames.map((name) => (
            <MaterialDesignIcons key={name} name={name} size={16} color={COLORS.text} />
          ))}
        </div>
      )}
      {bottom > 0 && <div className="home-indicator" style={{ bottom: bottom / 2 - 3 }} />}
    </div>
  )
}
