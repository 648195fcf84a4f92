import { ListRow } from './ListRow'
import { SwitchTrack } from './SwitchTrack'

export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      right={<SwitchTrack isOn={isOn} />}
      {...rowProps}
    />
  )
}
