import { shallowEqual } from 'react-redux'

/**
 * Calls `onChange` with the result of `selector` now and whenever it changes. Returns the
 * unsubscribe function.
 */
export function observeStore(store, selector, onChange) {
  let value = selector(store.getState())
  const unsubscribe = store.subscribe(() => {
    const nextValue = selector(store.getState())
    if (shallowEqual(value, nextValue)) return
    value = nextValue
    onChange(value)
  })
  onChange(value)
  return unsubscribe
}
