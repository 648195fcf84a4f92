import { useIsFocused } from '@react-navigation/native'
import { useSelector } from 'react-redux'

import { selectIsAppActive } from '../../store/status'

/** Whether the user can see the enclosing screen. */
export function useIsVisible() {
  const isFocused = useIsFocused()
  const isAppActive = useSelector(selectIsAppActive)
  return isFocused && isAppActive
}
