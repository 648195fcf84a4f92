import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '../../../i18n'
import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { AppText, NumberField, useLayout } from '../../../ui'
import { splitCoordinatePair } from '../homePosition'

/** `onChange` receives the changed inputs by name. */
export function HomeFields({ inputs, errors, elevationAirport, onChange }) {
  const { t } = useTranslation()
  const { formatWithUnit } = useFormatters()
  const { hasLargeText } = useLayout()
  const isPositionMissing = errors.lat?.kind === 'missing' && errors.lon?.kind === 'missing'

  function handleCoordinateText(name, text) {
    // Splitting a pair that is being typed would send its last digits to the wrong field.
    const isKeystroke = text.slice(0, -1) === inputs[name]
    onChange((!isKeystroke && splitCoordinatePair(text)) || { [name]: text })
  }

  const elevationHint = elevationAirport
    ? t('settings.home.airportElevationHint', {
        airport: elevationAirport.name,
        distance: formatWithUnit('distance', elevationAirport.distanceNm)
      })
    : t('settings.home.elevationHint')

  return (
    <>
      <View style={[styles.coordinates, !hasLargeText && styles.sideBySide]}>
        {['lat', 'lon'].map((name) => (
          <NumberField
            key={name}
            name={name}
            label={t(`settings.home.${name}`)}
            input={inputs[name]}
            error={isPositionMissing ? null : errors[name]}
            onChangeText={(text) => handleCoordinateText(name, text)}
            style={!hasLargeText && commonStyles.fill}
          />
        ))}
      </View>
      {isPositionMissing && (
        <AppText variant="caption" role="alert" color={COLORS.danger} style={styles.error}>
          {t('settings.home.positionMissing')}
        </AppText>
      )}
      <NumberField
        name="elevationFt"
        label={t('settings.home.elevation')}
        input={inputs.elevationFt}
        error={errors.elevationFt}
        hint={elevationHint}
        onChangeText={(elevationFt) => onChange({ elevationFt })}
      />
    </>
  )
}

const styles = StyleSheet.create({
  coordinates: { rowGap: 12, columnGap: 8 },
  sideBySide: { flexDirection: 'row' },
  error: { marginTop: -8, paddingHorizontal: 16 }
})
