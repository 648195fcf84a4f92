import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../styles/commonStyles'
import { COLORS } from '../../styles/tokens'
import {
  AppText,
  DENSE_MAX_FONT_SCALE,
  Icon,
  LogbookGate,
  MaxFontScaleContext,
  Screen,
  StackHeader
} from '../../ui'
import { PlaybackView } from './components/PlaybackView'

export function PlaybackScreen({ route }) {
  const { t } = useTranslation()
  const { atMs, hex = null } = route.params
  const notLiveLabel = (
    <View style={[commonStyles.row, styles.notLive]}>
      <Icon name="history" size={18} color={COLORS.background} />
      <AppText variant="label" color={COLORS.background}>
        {t('playback.notLive')}
      </AppText>
    </View>
  )
  return (
    <Screen>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <StackHeader title={t('playback.title')} right={notLiveLabel} />
        <LogbookGate>
          <PlaybackView key={atMs} startMs={atMs} initialHex={hex} />
        </LogbookGate>
      </MaxFontScaleContext>
    </Screen>
  )
}

const styles = StyleSheet.create({
  notLive: {
    marginRight: 12,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 16,
    gap: 6,
    backgroundColor: COLORS.playback
  }
})
