import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { useSession } from '../../../session'
import { selectStoredHome, setHomePosition } from '../../../store/settings'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppButton, AppText, Card, Icon, useDeviceLocation, useLayout } from '../../../ui'

function HomeStatus({ home, failure }) {
  const { t } = useTranslation()
  const { formatPosition, formatThreshold } = useFormatters()
  if (home) {
    return (
      <>
        <AppText variant="caption">{formatPosition(home)}</AppText>
        {home.elevationFt !== null && (
          <AppText variant="caption">
            {t('welcome.home.elevation', {
              elevation: formatThreshold('altitude', home.elevationFt)
            })}
          </AppText>
        )}
      </>
    )
  }
  if (!failure) return <AppText variant="caption">{t('settings.home.purpose')}</AppText>
  return (
    <AppText variant="caption" role="alert" color={COLORS.warning}>
      {t(`settings.home.${failure}.title`)}
    </AppText>
  )
}

export function HomeCard({ onEdit }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const session = useSession()
  const { hasLargeText } = useLayout()
  const home = useSelector(selectStoredHome)
  const { requestPosition, isLocating, failure } = useDeviceLocation(async (position) =>
    dispatch(setHomePosition(position, await session.getReference()))
  )
  const isPinRequired = !home && failure === 'denied'

  return (
    <Card style={[styles.card, !hasLargeText && styles.singleRow]}>
      <View style={[styles.summary, !hasLargeText && commonStyles.fill]}>
        <Icon name="home-map-marker" color={home ? COLORS.success : COLORS.textMuted} />
        <View style={commonStyles.fill}>
          <AppText variant="label">{t('settings.home.title')}</AppText>
          <HomeStatus home={home} failure={failure} />
        </View>
      </View>
      <View style={styles.actions}>
        {!home && !isPinRequired && (
          <AppButton
            mode="text"
            label={t('settings.home.locate')}
            isLoading={isLocating}
            onPress={requestPosition}
            style={styles.textButton}
          />
        )}
        <AppButton
          mode={isPinRequired ? 'tonal' : 'text'}
          label={t(home ? 'welcome.home.change' : 'welcome.home.dropPin')}
          onPress={onEdit}
          style={!isPinRequired && styles.textButton}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingRight: 8 },
  singleRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  textButton: { paddingHorizontal: 8 }
})
