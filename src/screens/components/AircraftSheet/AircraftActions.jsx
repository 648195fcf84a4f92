import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useServices } from '../../../session'
import { useAirframeWatch } from '../../../store/alerts'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import { AppButton, DENSE_MAX_FONT_SCALE, MaxFontScaleContext, useLayout } from '../../../ui'

export function AircraftActions({ aircraft, onLayout }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  const { hasLargeText } = useLayout()
  const { logbook } = useServices()
  const { isWatched, toggleWatch } = useAirframeWatch(aircraft)
  const { flightId } = aircraft

  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, 12) }]}
    >
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <View style={[commonStyles.contentColumn, styles.buttons]}>
          <AppButton
            mode={isWatched ? 'outlined' : 'primary'}
            icon={!hasLargeText && (isWatched ? 'bell-check' : 'bell-plus-outline')}
            label={t(isWatched ? 'live.sheet.watching' : 'live.sheet.watch')}
            onPress={toggleWatch}
            style={styles.button}
          />
          <AppButton
            mode="tonal"
            icon={!hasLargeText && 'book-open-variant'}
            label={t('live.sheet.openInLogbook')}
            disabled={!logbook || flightId === null}
            onPress={() => navigation.navigate('FlightDetail', { flightId })}
            style={styles.button}
          />
        </View>
      </MaxFontScaleContext>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingTop: 12, backgroundColor: COLORS.surface },
  buttons: { flexDirection: 'row', gap: 8, paddingHorizontal: SIZES.margin },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8, gap: 6 }
})
