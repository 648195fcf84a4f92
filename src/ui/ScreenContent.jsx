import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { commonStyles } from '../styles/commonStyles'
import { COLORS, SIZES } from '../styles/tokens'
import { useLayout } from './hooks/useLayout'

const FIELD_MESSAGE_CLEARANCE = 48

/**
 * The scrolling column of a screen, which keeps the focused field above the keyboard. `footer` is
 * a row of buttons that stays in view, and rises with the keyboard where the window is tall enough.
 */
export function ScreenContent({ footer, bottomClearance = 0, contentStyle, children, ...props }) {
  const insets = useSafeAreaInsets()
  const { isShort } = useLayout()
  const [footerHeight, setFooterHeight] = useState(0)
  const paddingBottom = SIZES.margin + bottomClearance + (footer ? 0 : insets.bottom)

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={isShort ? SIZES.margin : footerHeight + FIELD_MESSAGE_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          commonStyles.contentColumn,
          styles.content,
          { paddingBottom },
          contentStyle
        ]}
        {...props}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          enabled={!isShort}
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[commonStyles.contentColumn, styles.footerButtons]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SIZES.margin, gap: 8 },
  footer: { backgroundColor: COLORS.background },
  footerButtons: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 8
  }
})
