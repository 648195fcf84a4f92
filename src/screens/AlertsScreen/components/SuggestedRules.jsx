import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { describeAlertRule, useFormatters } from '../../../i18n'
import { createAlertRule, getDefaultCondition, saveAlertRule } from '../../../store/alerts'
import { selectSettings } from '../../../store/settings'
import { COLORS, SIZES } from '../../../styles/tokens'
import { ALERT_KIND_STYLES, Icon, IconTile, ListCard, ListRow, SectionHeader } from '../../../ui'

const SUGGESTED_KINDS = ['emergency', 'military', 'lowPass']

/** Offers the suggested kinds that `rules` lacks, until there are as many rules as suggestions. */
export function SuggestedRules({ rules }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const formatters = useFormatters()
  const settings = useSelector(selectSettings)
  if (rules.length >= SUGGESTED_KINDS.length) return null

  const missingKinds = SUGGESTED_KINDS.filter((kind) => !rules.some((rule) => rule.kind === kind))
  return (
    <>
      <SectionHeader title={t('alerts.suggested.title')} />
      <ListCard dividerInset={SIZES.margin}>
        {missingKinds.map((kind) => {
          const condition = getDefaultCondition(kind, settings)
          const title = describeAlertRule(condition, 'title', { t, formatters })
          return (
            <ListRow
              key={kind}
              aria-label={t('alerts.suggested.add', { title })}
              left={<IconTile {...ALERT_KIND_STYLES[kind]} />}
              title={title}
              description={describeAlertRule(condition, 'detail', { t, formatters })}
              right={<Icon name="plus-circle-outline" color={COLORS.primary} />}
              onPress={() => dispatch(saveAlertRule(createAlertRule(condition)))}
              style={styles.row}
            />
          )
        })}
      </ListCard>
    </>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: 64, gap: 12 }
})
