import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, selectToast } from '../../store/status'
import { SIZES } from '../../styles/tokens'

const TOAST_DURATION_MS = 6000

export function ToastHost() {
  const dispatch = useDispatch()
  const toast = useSelector(selectToast)
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  if (!toast) return null

  // Clears the keyboard, the tab bar and the button rows at the bottom of screens and of the sheet.
  const bottom = keyboardHeight + SIZES.tabBar
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      maxFontSizeMultiplier={2}
      onDismiss={() => dispatch(dismissToast())}
      wrapperStyle={[styles.wrapper, { bottom }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 560, alignSelf: 'center' },
  toast: { borderRadius: 12 }
})
