import { DEVICE_SIZES } from '../device/deviceSizes'
import { Select, Switch } from './fields'

const SIZE_OPTIONS = Object.fromEntries(
  Object.entries(DEVICE_SIZES).map(([size, { label }]) => [size, label])
)
const POSTURE_OPTIONS = { flat: 'Flat', tabletop: 'Half-folded', book: 'Book' }
const SYSTEM_OPTIONS = { ios: 'iOS', android: 'Android' }
const LOCATION_OPTIONS = { granted: 'Allowed', denied: 'Denied', unavailable: 'No fix' }
const NOTIFICATION_OPTIONS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' }

export function DeviceControls({ state, onChange }) {
  const bindSelect = (key) => ({
    value: state[key],
    onChange: (value) => onChange({ [key]: value })
  })
  const bindSwitch = (key) => ({ isOn: state[key], onChange: (isOn) => onChange({ [key]: isOn }) })

  return (
    <>
      <section aria-label="Device">
        <h2>
          Device
          {state.isKeptAwake && <small>Screen kept awake</small>}
        </h2>
        <Select label="Size" options={SIZE_OPTIONS} {...bindSelect('size')} />
        <Select label="Fold" options={POSTURE_OPTIONS} {...bindSelect('posture')} />
        <Select label="System" options={SYSTEM_OPTIONS} {...bindSelect('os')} />
        <Switch label="Wi-Fi" {...bindSwitch('hasWifi')} />
        <Switch label="Foreground" {...bindSwitch('isActive')} />
        <Switch label="Storage full" {...bindSwitch('isDiskFull')} />
        <Switch
          label="200% text"
          isOn={state.fontScale > 1}
          onChange={(isOn) => onChange({ fontScale: isOn ? 2 : 1 })}
        />
      </section>
      <section aria-label="Permissions">
        <h2>
          Permissions
          {state.settingsOpenCount > 0 && (
            <small key={state.settingsOpenCount} className="transient">
              The app opened the system settings
            </small>
          )}
        </h2>
        <Select label="Location" options={LOCATION_OPTIONS} {...bindSelect('locationPermission')} />
        <Select
          label="Notifications"
          options={NOTIFICATION_OPTIONS}
          {...bindSelect('notificationPermission')}
        />
        <Switch label="Local network" {...bindSwitch('isLocalNetworkAllowed')} />
      </section>
    </>
  )
}
