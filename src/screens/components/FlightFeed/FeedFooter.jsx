import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { commonStyles } from '../../../styles/commonStyles'
import { AppButton, AppText } from '../../../ui'
import { FeedSpinner } from './FeedSpinner'

export function FeedFooter({ hasNextPage, hasError, onRetry }) {
  const { t } = useTranslation()
  if (!hasNextPage) return null
  return (
    <View style={styles.footer}>
      {hasError ? (
        <>
          <AppText role="alert" style={commonStyles.centeredText}>
            {t('history.queryError.nextPage')}
          </AppText>
          <AppButton mode="text" label={t('common.tryAgain')} onPress={onRetry} />
        </>
      ) : (
        <FeedSpinner />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { minHeight: 88, padding: 8, alignItems: 'center', justifyContent: 'center' }
})
