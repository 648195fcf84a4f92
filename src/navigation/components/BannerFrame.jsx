import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { useServices } from '../../session'
import { selectIsDemo } from '../../store/settings'
import { selectLoggingPauseCause } from '../../store/status'
import { commonStyles } from '../../styles/commonStyles'
import { COLORS, FONTS } from '../../styles/tokens'
import { AppText, DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../ui'

function Banner({ title, message, backgroundColor }) {
  return (
    <View accessible aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <AppText variant="captionStrong" color={COLORS.background} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="captionStrong" color={COLORS.background}>
        {message}
      </AppText>
    </View>
  )
}

/** Shows the DEMO and "Logging paused" banners above `children`, which then have no top inset. */
export function BannerFrame({ children }) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isDemo = useSelector(selectIsDemo)
  const { logbook, logbookProblem } = useServices()
  const writePauseCause = useSelector(selectLoggingPauseCause)
  const pauseCause = logbookProblem && !logbook ? 'logbookClosed' : writePauseCause
  const hasBanner = isDemo || pauseCause !== null
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets]
  )

  return (
    <View style={[commonStyles.fill, hasBanner && { paddingTop: insets.top }]}>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        {isDemo && (
          <Banner
            title={t('common.demoBanner.title')}
            message={t('common.demoBanner.message')}
            backgroundColor={COLORS.warning}
          />
        )}
        {pauseCause && (
          <Banner
            title={t('common.loggingPaused.title')}
            message={t(`common.loggingPaused.${pauseCause}`)}
            backgroundColor={COLORS.danger}
          />
        )}
      </MaxFontScaleContext>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: 4,
    paddingHorizontal: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8
  },
  title: { fontFamily: FONTS.bold, letterSpacing: 0.6 }
})
