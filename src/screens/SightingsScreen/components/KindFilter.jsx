import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import { Chip } from '../../../ui'

const KIND_OPTIONS = [
  null,
  'military',
  'lowPass',
  'rareType',
  'closestApproach',
  'emergency',
  'newAirframe'
]

/** Chooses a sighting kind. Null is all kinds. */
export function KindFilter({ kind, onChange }) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t('history.sightings.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View style={commonStyles.row}>
          {KIND_OPTIONS.map((option) => (
            <Chip
              key={option}
              role="radio"
              aria-checked={option === kind}
              label={t(option ? `history.kinds.${option}` : 'history.sightings.all')}
              icon={option === kind ? 'check' : null}
              isSelected={option === kind}
              onPress={() => onChange(option)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SIZES.margin }
})
