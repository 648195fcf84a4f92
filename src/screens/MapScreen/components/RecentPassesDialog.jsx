import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { joinParts, useFormatters } from '../../../i18n'
import { getPlaybackStartMs } from '../../../playback'
import { useServices } from '../../../session'
import { selectHome } from '../../../store/settings'
import { AppButton, AppDialog, useNowMs } from '../../../ui'
import { NearbyAircraftRow } from './NearbyAircraftRow'

const MAX_PASS_COUNT = 6

/**
 * "What was that?": the nearest passes of the last ten minutes, each of which opens in playback.
 */
export function RecentPassesDialog({ onDismiss }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { pipeline } = useServices()
  const { formatAge, formatWithUnit } = useFormatters()
  const home = useSelector(selectHome)
  const nowMs = useNowMs()
  // Read once, so that rows are not reordered during a press.
  const [passes] = useState(() => pipeline?.listRecentPasses().slice(0, MAX_PASS_COUNT) ?? [])
  const emptyMessageKey = home ? 'live.recent.empty' : 'live.recent.needsHome'

  function openScreen(routeName, params) {
    onDismiss()
    navigation.navigate(routeName, params)
  }

  return (
    <AppDialog
      title={t('live.recent.title')}
      message={t(passes.length > 0 ? 'live.recent.message' : emptyMessageKey)}
      onDismiss={onDismiss}
      actions={
        <>
          <AppButton mode="text" label={t('common.close')} onPress={onDismiss} />
          {!home && (
            <AppButton
              mode="text"
              label={t('common.setHome')}
              onPress={() => openScreen('HomeLocation')}
            />
          )}
        </>
      }
    >
      <View>
        {passes.map((pass) => (
          <NearbyAircraftRow
            key={pass.hex}
            aircraft={pass}
            detail={joinParts(
              pass.typeCode,
              pass.altFt !== null && formatWithUnit('altitude', pass.altFt),
              formatAge(nowMs - pass.at)
            )}
            onPress={() =>
              openScreen('Playback', { atMs: getPlaybackStartMs(pass, pass.at), hex: pass.hex })
            }
          />
        ))}
      </View>
    </AppDialog>
  )
}
