import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { COLORS } from '../../../styles/tokens'
import { useIsVisible } from '../../../ui'

/** A feed keeps its spinner mounted below the last row, so it must stop while the tab is hidden. */
export function FeedSpinner({ style }) {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      animating={useIsVisible()}
      aria-label={t('common.loading')}
      color={COLORS.primary}
      style={style}
    />
  )
}
