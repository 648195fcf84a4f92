import { Path } from 'react-native-svg'

/** A `Path` in the line style of `series`. */
export function SeriesPath({ series, ...pathProps }) {
  return (
    <Path
      stroke={series.color}
      strokeDasharray={series.dashPattern}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  )
}
