import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { formatReceiverFailure, useFormatters } from '../../../i18n'
import { COLORS } from '../../../styles/tokens'
import { SECOND_MS } from '../../../tools/time'
import { AppText, RECEIVER_STATUS_COLORS } from '../../../ui'

/** Why a stale or offline receiver has no data, and when it is polled next. */
export function ReceiverProblem({ status: { status, lastError, nextRetryAt }, nowMs }) {
  const { t } = useTranslation()
  const { formatDuration } = useFormatters()

  function getExplanation() {
    if (!lastError) return t('receivers.card.noNewData')
    if (nextRetryAt === null) return t('receivers.card.retrying')
    const duration = formatDuration(Math.max(SECOND_MS, nextRetryAt - nowMs))
    return t('receivers.card.retryIn', { duration })
  }

  return (
    <View style={styles.problem}>
      <AppText variant="caption">
        {lastError && (
          <AppText variant="caption" color={RECEIVER_STATUS_COLORS[status]}>
            {`${formatReceiverFailure(t, lastError)}. `}
          </AppText>
        )}
        {getExplanation()}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  problem: { marginTop: 10, paddingTop: 10, borderTopWidth: 1, borderTopColor: COLORS.outline }
})
