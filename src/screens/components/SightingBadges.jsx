import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Badge, EVENT_STYLES } from '../../ui'
import { listSightingKinds } from './sightingKinds'

export function SightingBadges({ sightings, style }) {
  const { t } = useTranslation()
  return (
    <View style={[styles.badges, style]}>
      {listSightingKinds(sightings).map((kind) => (
        <Badge key={kind} {...EVENT_STYLES[kind]} label={t(`history.kinds.${kind}`)} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 }
})
