import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { COLORS, SIZES } from '../../styles/tokens'
import { AppText, Icon, Touchable } from '../../ui'

const TAB_ICONS = {
  Map: 'radar',
  Traffic: 'airplane',
  Sightings: 'binoculars',
  Logbook: 'book-open-variant',
  Reports: 'chart-box-outline'
}

const TIMING = { duration: 180 }

export function TabButton({ routeName, isSelected, onPress, style }) {
  const { t } = useTranslation()
  const label = t(`common.tabs.${routeName}`)
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, TIMING),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.5, TIMING) }]
  }))
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      android_ripple={null}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View style={styles.iconArea}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.indicator, indicatorStyle]} />
        <Icon name={TAB_ICONS[routeName]} color={isSelected ? COLORS.primary : COLORS.textMuted} />
      </View>
      <AppText
        variant="captionStrong"
        color={isSelected ? COLORS.text : COLORS.textMuted}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center', gap: 3 },
  iconArea: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  indicator: { borderRadius: 16, backgroundColor: COLORS.primaryContainer }
})
