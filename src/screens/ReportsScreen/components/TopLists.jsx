import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useServices } from '../../../session'
import { commonStyles } from '../../../styles/commonStyles'
import { FONTS } from '../../../styles/tokens'
import { useLayout } from '../../../ui'
import { TopList } from './TopList'

/** The top operators and types. Each row opens the Logbook on the flights that it counts. */
export function TopLists({ report, style }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { reference } = useServices()
  const { hasLargeText } = useLayout()
  const listStyle = !hasLargeText && commonStyles.fill

  function getTypeDetail(typeCode) {
    const shortName = reference.getTypeShortName(typeCode)
    return shortName === typeCode ? reference.getTypeName(typeCode) : shortName
  }

  function openLogbook(filter) {
    const fromMs = report.range === 'all' ? null : report.fromMs
    navigation.navigate('Logbook', { filter: { ...filter, fromMs, receiverId: report.receiverId } })
  }

  return (
    <View style={[styles.lists, !hasLargeText && styles.sideBySide, style]}>
      <TopList
        title={t('reports.top.operators')}
        emptyMessage={t('reports.top.noOperators')}
        entries={report.topOperators.map(({ operator, flightCount }) => ({
          name: operator,
          flightCount
        }))}
        onSelect={(operator) => openLogbook({ operator })}
        style={listStyle}
      />
      <TopList
        title={t('reports.top.types')}
        emptyMessage={t('reports.top.noTypes')}
        entries={report.topTypes.map(({ typeCode, flightCount }) => ({
          name: typeCode,
          detail: getTypeDetail(typeCode),
          flightCount
        }))}
        nameStyle={styles.typeCode}
        onSelect={(typeCode) => openLogbook({ typeCode })}
        style={listStyle}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  lists: { gap: 8 },
  sideBySide: { flexDirection: 'row' },
  typeCode: { fontFamily: FONTS.mono }
})
