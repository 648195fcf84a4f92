import { useSyncExternalStore } from 'react'

import logoUrl from '../../../assets/images/logo.svg'
import { DeviceControls } from './DeviceControls'
import { DeviceFrame } from './DeviceFrame'
import { MockReceiverControls } from './MockReceiverControls'
import { NotificationTray } from './NotificationTray'

export function PreviewFrame({ device }) {
  const state = useSyncExternalStore(device.subscribe, device.getState)

  return (
    <>
      <DeviceFrame state={state} />
      <aside>
        <h1>
          <img src={logoUrl} alt="" />
          Rooftop Radar <small>Preview</small>
        </h1>
        <NotificationTray notifications={state.notifications} onPress={device.pressNotification} />
        <MockReceiverControls />
        <DeviceControls state={state} onChange={device.update} />
      </aside>
    </>
  )
}
