import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip, OptionDialog } from '../../ui'
import { useReceiverNames } from './useReceiverNames'

/** Chooses a configured or removed receiver. A `receiverId` of null means all receivers. */
export function LoggedReceiverFilter({ receiverId, onChange, ...chipProps }) {
  const { t } = useTranslation()
  const { receivers, getReceiverName } = useReceiverNames()
  const [isOpen, setIsOpen] = useState(false)
  const name = receiverId === null ? t('common.allReceivers') : getReceiverName(receiverId)

  function selectReceiver(selectedId) {
    setIsOpen(false)
    onChange(selectedId)
  }

  return (
    <>
      <Chip
        label={name}
        aria-label={t('history.receiverFilter.label', { name })}
        hasMenu
        isSelected={receiverId !== null}
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      {isOpen && (
        <OptionDialog
          title={t('history.receiverFilter.title')}
          options={[
            { value: null, label: t('common.allReceivers') },
            ...receivers.map((receiver) => ({ value: receiver.id, label: receiver.name }))
          ]}
          value={receiverId}
          onSelect={selectReceiver}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
