import { useTranslation } from 'react-i18next'

import { Notice } from '../../../ui'
import { CONDITION_ICONS, ConditionActions } from './ConditionActions'
import { UnreachableNotice } from './UnreachableNotice'

/** The card for `condition`, a result of `selectTrafficCondition`. */
export function ConditionNotice({ condition, style }) {
  const { t } = useTranslation()
  if (condition === 'unreachable') return <UnreachableNotice style={style} />
  return (
    <Notice
      tone={condition === 'stale' ? 'warning' : 'raised'}
      icon={CONDITION_ICONS[condition]}
      title={t(`live.condition.${condition}.title`)}
      message={t(`live.condition.${condition}.message`)}
      style={style}
    >
      <ConditionActions condition={condition} />
    </Notice>
  )
}
