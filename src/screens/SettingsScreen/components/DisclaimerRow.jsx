import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { AppButton, AppDialog, AppText, ListRow } from '../../../ui'

export function DisclaimerRow() {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const closeDialog = () => setIsOpen(false)

  return (
    <>
      <ListRow
        icon="alert-circle-outline"
        title={t('settings.disclaimer.title')}
        description={t('settings.disclaimer.description')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={t('welcome.disclaimer.title')}
          message={t('welcome.disclaimer.message')}
          actions={<AppButton mode="text" label={t('common.close')} onPress={closeDialog} />}
          onDismiss={closeDialog}
        >
          <AppText>{t('settings.disclaimer.details')}</AppText>
        </AppDialog>
      )}
    </>
  )
}
