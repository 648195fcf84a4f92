import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { COLORS } from '../../../styles/tokens'
import { Notice } from '../../../ui'
import { CONDITION_ICONS, ConditionActions } from './ConditionActions'
import { UnreachableNotice } from './UnreachableNotice'

const RESOLVABLE_CONDITIONS = ['noReceiver', 'disabled', 'stale']

/** The card over the map for `condition`, a result of `selectTrafficCondition`. */
export function ConditionNotice({ condition }) {
  const { t } = useTranslation()
  if (condition === 'unreachable') return <UnreachableNotice style={styles.notice} />
  const isStale = condition === 'stale'
  return (
    <Notice
      tone={isStale ? 'warning' : 'raised'}
      icon={CONDITION_ICONS[condition]}
      title={t(`live.condition.${condition}.title`)}
      message={t(`live.condition.${condition}.message`)}
      style={[!isStale && commonStyles.floating, styles.notice]}
    >
      {RESOLVABLE_CONDITIONS.includes(condition) && <ConditionActions condition={condition} />}
    </Notice>
  )
}

const styles = StyleSheet.create({
  notice: { maxWidth: 420, zIndex: 1, backgroundColor: COLORS.floating }
})
