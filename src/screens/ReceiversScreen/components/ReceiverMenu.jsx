import { useCallback, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Menu } from 'react-native-paper'

import { COLORS } from '../../../styles/tokens'
import { IconButton, ListRow, useBackHandler } from '../../../ui'
import { DeleteReceiverDialog } from '../../components/DeleteReceiverDialog'

export function ReceiverMenu({ receiver, onEdit, onToggleEnabled }) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const closeMenu = useCallback(() => setIsOpen(false), [])

  // Paper's own handler does not consume the event, so the stack would also pop the screen.
  useBackHandler(isOpen, closeMenu)

  const items = [
    { icon: 'pencil-outline', title: t('receivers.card.edit'), onPress: onEdit },
    {
      icon: receiver.enabled ? 'pause' : 'play-outline',
      title: t(receiver.enabled ? 'receivers.card.disable' : 'receivers.card.enable'),
      onPress: onToggleEnabled
    },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      onPress: () => setIsConfirmingDeletion(true)
    }
  ]

  const button = (
    <IconButton
      icon="dots-vertical"
      label={t('receivers.card.options', { name: receiver.name })}
      color={COLORS.textMuted}
      onPress={() => setIsOpen(true)}
    />
  )

  // A closed Paper menu runs its closing animation and takes the focus when it mounts.
  return (
    <>
      {isOpen ? (
        <Menu
          visible
          anchor={button}
          onDismiss={closeMenu}
          overlayAccessibilityLabel={t('receivers.card.closeOptions')}
          contentStyle={styles.menu}
        >
          {items.map(({ icon, title, onPress }) => (
            <ListRow
              key={icon}
              role="menuitem"
              icon={icon}
              title={title}
              right={null}
              style={styles.item}
              onPress={() => {
                closeMenu()
                onPress()
              }}
            />
          ))}
        </Menu>
      ) : (
        button
      )}
      {isConfirmingDeletion && (
        <DeleteReceiverDialog
          receiver={receiver}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  menu: { backgroundColor: COLORS.raised, borderRadius: 12 },
  item: { minHeight: 48, width: 200 }
})
