import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SIZES } from '../../../styles/tokens'
import { SectionHeader } from '../../../ui'
import { AirframeSection } from './AirframeSection'
import { ApproachCard } from './ApproachCard'
import { SignalList } from './SignalList'

/** The part of the sheet that shows when it is fully open. */
export function AircraftDetails({ aircraft }) {
  const { t } = useTranslation()
  return (
    <View style={styles.details}>
      <AirframeSection aircraft={aircraft} />
      <SectionHeader
        title={t('live.sheet.heardBy')}
        detail={t('live.sheet.receiverCount', { count: aircraft.signals.length })}
      />
      <SignalList signals={aircraft.signals} />
      {aircraft.approach && (
        <>
          <SectionHeader title={t('live.sheet.closest')} detail={t('live.sheet.predicted')} />
          <ApproachCard approach={aircraft.approach} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  details: { padding: SIZES.margin, paddingTop: 4, gap: 8 }
})
