import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { AircraftSheetHost } from '../../screens/components/AircraftSheet/AircraftSheetHost'
import { selectIsFullScreen } from '../../store/traffic'
import { commonStyles } from '../../styles/commonStyles'
import { COLORS, SIZES } from '../../styles/tokens'
import { Logo, useLayout } from '../../ui'
import { TabButton } from './TabButton'

/**
 * Surrounds the tabs with a bottom bar or, in a wide window, a rail. Each takes over the inset of
 * its edge.
 */
export function TabFrame({ state, navigation, children }) {
  const insets = useSafeAreaInsets()
  const { isWide, isShort } = useLayout()
  const isFullScreen = useSelector(selectIsFullScreen)
  const hasRail = isWide && !isFullScreen
  const hasBar = !isWide && !isFullScreen
  const contentInsets = useMemo(
    () => ({ ...insets, ...(hasRail && { left: 0 }), ...(hasBar && { bottom: 0 }) }),
    [insets, hasRail, hasBar]
  )

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      routeName={route.name}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name, route.params)}
      style={hasRail && !isShort ? styles.railButton : commonStyles.fill}
    />
  ))
  const railInsets = {
    width: SIZES.rail + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top + 8,
    paddingBottom: insets.bottom
  }

  return (
    <View style={styles.frame}>
      {hasRail && (
        <View role="tablist" style={[styles.rail, railInsets]}>
          {!isShort && (
            <View style={styles.logo}>
              <Logo size={52} />
            </View>
          )}
          {tabButtons}
        </View>
      )}
      <AircraftSheetHost tabName={state.routes[state.index].name}>
        <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
        {hasBar && (
          <View
            role="tablist"
            style={[
              styles.bar,
              { height: SIZES.tabBar + insets.bottom, paddingBottom: insets.bottom }
            ]}
          >
            {tabButtons}
          </View>
        )}
      </AircraftSheetHost>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  bar: {
    flexDirection: 'row',
    backgroundColor: COLORS.surface,
    borderTopWidth: 1,
    borderColor: COLORS.outline
  },
  rail: { backgroundColor: COLORS.surface, borderRightWidth: 1, borderColor: COLORS.outline },
  railButton: { height: 72 },
  logo: { alignItems: 'center', marginBottom: 12 }
})
