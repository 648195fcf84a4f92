import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { dismissToast, selectToast } from '../../store/status'
import { SIZES } from '../../styles/tokens'

const TOAST_DURATION_MS = 6000

export function ToastHost() {
  const dispatch = useDispatch()
  const toast = useSelector(selectToast)
  if (!toast) return null
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      maxFontSizeMultiplier={2}
      onDismiss={() => dispatch(dismissToast())}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  // Clears the tab bar and the button rows at the bottom of screens and of the sheet.
  wrapper: { bottom: SIZES.tabBar, maxWidth: 560, alignSelf: 'center' },
  toast: { borderRadius: 12 }
})
