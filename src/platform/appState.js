import { AppState } from 'react-native'

// iOS reports `inactive` under system dialogs and Control Center, where the app keeps running.
const isActiveState = (state) => state !== 'background'

export const appState = {
  isActive: () => isActiveState(AppState.currentState),

  /**
   * `listener` can receive `true` twice in a row. On iOS that is the only signal that a permission
   * dialog has closed.
   */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(isActiveState(state))
    })
    return () => subscription.remove()
  }
}
