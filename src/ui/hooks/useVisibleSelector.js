import { useSelector } from 'react-redux'

import { useIsVisible } from './useIsVisible'

/** `useSelector` for values that change with every poll: a hidden screen keeps its last value. */
export function useVisibleSelector(selector, isEqual = Object.is) {
  const isVisible = useIsVisible()
  return useSelector(selector, (previous, next) => !isVisible || isEqual(previous, next))
}
