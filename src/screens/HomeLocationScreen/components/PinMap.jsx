import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS, SIZES } from '../../../styles/tokens'
import {
  AppButton,
  AppText,
  DENSE_MAX_FONT_SCALE,
  Icon,
  MapView,
  MaxFontScaleContext
} from '../../../ui'

const PIN_SIZE = 44

/** A map that moves under a fixed pin. It starts at `view` and reports the pin to `onMove`. */
export function PinMap({ mapRef, view, isLocating, onLocate, onMove, style }) {
  const { t } = useTranslation()
  const { units, languageTag } = useFormatters()
  const [initialView] = useState(view)

  return (
    <View style={[styles.frame, style]}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('settings.home.mapLabel')}
        units={units}
        languageTag={languageTag}
        initialCenter={initialView}
        onCenterChange={onMove}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.pinLayer}>
        <View style={styles.pinPoint} />
        <Icon name="map-marker" size={PIN_SIZE} color={COLORS.primary} style={styles.pin} />
      </View>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <View style={[commonStyles.floating, styles.hint]}>
          <AppText variant="captionStrong">{t('settings.home.mapHint')}</AppText>
        </View>
        <AppButton
          mode="text"
          icon="crosshairs-gps"
          label={t('settings.home.locate')}
          isLoading={isLocating}
          onPress={onLocate}
          style={[commonStyles.floating, styles.locateButton]}
        />
      </MaxFontScaleContext>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { borderRadius: SIZES.cardRadius, overflow: 'hidden' },
  pinLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none'
  },
  pinPoint: { width: 6, height: 6, borderRadius: 3, backgroundColor: COLORS.text },
  // The tip of the glyph, not its middle, marks the position.
  pin: { position: 'absolute', transform: [{ translateY: -PIN_SIZE / 2 }] },
  hint: {
    position: 'absolute',
    top: 12,
    alignSelf: 'center',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    pointerEvents: 'none'
  },
  locateButton: { position: 'absolute', right: 12, bottom: 28, paddingHorizontal: 16 }
})
