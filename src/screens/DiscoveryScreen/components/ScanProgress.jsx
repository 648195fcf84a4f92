import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, useLayout } from '../../../ui'
import { RadarSweep } from './RadarSweep'

const MAX_RADAR_SIZE = 224
const RADAR_HEIGHT_FRACTION = 0.265

export function ScanProgress({ scan: { phase, checkedCount, hostCount, feeds } }) {
  const { t } = useTranslation()
  const { height, isShort, hasLargeText } = useLayout()
  const radarSize = Math.min(MAX_RADAR_SIZE, Math.round(height * RADAR_HEIGHT_FRACTION))
  const percentage = hostCount ? Math.round((100 * checkedCount) / hostCount) : 0
  const title = t(`receivers.discovery.${phase}`)

  return (
    <View style={[styles.container, isShort && styles.sideBySide]}>
      {!hasLargeText && (
        <RadarSweep size={radarSize} isSweeping={phase === 'scanning'} feeds={feeds} />
      )}
      <View style={styles.text}>
        <AppText
          variant="title"
          role="heading"
          aria-live="polite"
          style={commonStyles.centeredText}
        >
          {title}
        </AppText>
        <AppText color={COLORS.textMuted} style={styles.count}>
          {hostCount && t('receivers.discovery.progress', { checkedCount, hostCount })}
        </AppText>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.track}
        >
          <View style={[styles.indicator, { width: `${percentage}%` }]} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingTop: 12, paddingBottom: 12, gap: 20 },
  sideBySide: { flexDirection: 'row', justifyContent: 'center', paddingTop: 0, paddingBottom: 0 },
  text: { alignItems: 'center', flexShrink: 1 },
  count: { minHeight: 20, marginTop: 2, textAlign: 'center' },
  track: { width: 246, height: 4, marginTop: 16, borderRadius: 2, backgroundColor: COLORS.outline },
  indicator: { height: 4, borderRadius: 2, backgroundColor: COLORS.primary }
})
