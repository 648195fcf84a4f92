import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { useTranslation } from 'react-i18next'

import { commonStyles } from '../styles/commonStyles'
import { COLORS, SIZES } from '../styles/tokens'
import { AppText } from './AppText'
import { useLayout } from './hooks/useLayout'

const MAX_WIDTH = 420
const SIDE_MARGIN = 24

/**
 * A dialog that is open while it is mounted, stays above the keyboard and scrolls.
 * Without `onDismiss`, only its `actions` close it. Navigation hooks do not work in `children`.
 */
export function AppDialog({ title, message, actions, onDismiss, children }) {
  const { t } = useTranslation()
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height)
  // Not `maxWidth`: on iOS, Paper applies it to the inner of two views and `width` to the outer.
  const dialogWidth = Math.min(useLayout().width - 2 * SIDE_MARGIN, MAX_WIDTH)
  const [contentHeight, setContentHeight] = useState(0)
  const [visibleHeight, setVisibleHeight] = useState(Infinity)
  const isScrollable = contentHeight > visibleHeight + 1

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        style={[styles.area, { paddingBottom: keyboardHeight + SIZES.margin }]}
        contentContainerStyle={[styles.dialog, { width: dialogWidth }]}
      >
        <View role="dialog" aria-label={title} style={commonStyles.shrink}>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            onContentSizeChange={(width, height) => setContentHeight(height)}
            onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
          >
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {message ? <AppText>{message}</AppText> : null}
            {children}
          </ScrollView>
          {isScrollable && <View style={styles.scrollDivider} />}
          <View style={[commonStyles.wrappingRow, styles.actions]}>{actions}</View>
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  area: { paddingTop: SIZES.margin, alignItems: 'center' },
  dialog: { maxHeight: '100%', borderRadius: SIZES.sheetRadius, backgroundColor: COLORS.raised },
  content: { padding: 24, paddingBottom: 8, gap: 12 },
  scrollDivider: { height: 1, backgroundColor: COLORS.fieldBorder },
  actions: { justifyContent: 'flex-end', paddingHorizontal: SIZES.margin, paddingBottom: 12 }
})
