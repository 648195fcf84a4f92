import { nanoid } from '@reduxjs/toolkit'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { RECEIVER_DEFAULTS } from '../../receivers'
import { saveReceiver, selectStoredReceivers } from '../../store/receivers'
import { commonStyles } from '../../styles/commonStyles'
import { SIZES } from '../../styles/tokens'
import {
  AppButton,
  DiscardGuard,
  IconButton,
  ListCard,
  Screen,
  ScreenContent,
  StackHeader,
  SwitchRow
} from '../../ui'
import { DeleteReceiverDialog } from '../components/DeleteReceiverDialog'
import { PollIntervalRow } from './components/PollIntervalRow'
import { ReceiverFields } from './components/ReceiverFields'
import { TestFailedCard } from './components/TestFailedCard'
import { TestPassedCard } from './components/TestPassedCard'
import { returnToReceivers } from './returnToReceivers'
import { useReceiverForm } from './useReceiverForm'
import { useReceiverTest } from './useReceiverTest'

/** Edits the receiver `params.receiverId`, or adds one that starts from `params.draft`. */
export function ReceiverEditScreen({ navigation, route: { params } }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const receivers = useSelector(selectStoredReceivers)
  const scrollViewRef = useRef(null)
  const [storedReceiver] = useState(() => receivers.find(({ id }) => id === params?.receiverId))
  const [receiverId] = useState(() => storedReceiver?.id ?? nanoid())
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  const defaultName = t('receivers.edit.defaultName', { number: receivers.length + 1 })
  const form = useReceiverForm(
    storedReceiver ?? { ...RECEIVER_DEFAULTS, name: defaultName, ...params?.draft },
    receivers.filter(({ id }) => id !== receiverId)
  )
  const { test, startTest } = useReceiverTest(form.address)

  const scrollToFields = () => scrollViewRef.current.scrollTo({ y: 0 })
  const scrollToResult = ({ nativeEvent }) =>
    scrollViewRef.current.scrollTo({ y: nativeEvent.layout.y })

  function handleTest() {
    Keyboard.dismiss()
    const address = form.submitAddress()
    if (address) startTest(address)
    else scrollToFields()
  }

  function handleAlternative(address) {
    form.updateFields(address)
    startTest(address)
  }

  function handleSave() {
    const receiver = form.submitReceiver()
    if (!receiver) {
      scrollToFields()
      return
    }
    dispatch(saveReceiver({ id: receiverId, ...receiver }))
    returnToReceivers(navigation)
  }

  const deleteButton = (
    <IconButton
      icon="trash-can-outline"
      label={t('receivers.delete.label')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  )
  const footer = (
    <>
      <AppButton
        mode="outlined"
        icon="pulse"
        label={t('receivers.test.action')}
        isLoading={test?.phase === 'running'}
        onPress={handleTest}
        style={commonStyles.fill}
      />
      <AppButton label={t('common.save')} onPress={handleSave} style={commonStyles.fill} />
    </>
  )

  return (
    <Screen>
      <StackHeader
        title={t(storedReceiver ? 'receivers.edit.title' : 'receivers.add')}
        right={storedReceiver && deleteButton}
      />
      <ScreenContent ref={scrollViewRef} footer={footer} contentStyle={styles.content}>
        <ReceiverFields form={form} />
        <ListCard dividerInset={SIZES.margin} style={styles.options}>
          <PollIntervalRow
            pollSec={form.fields.pollSec}
            onChange={(pollSec) => form.updateFields({ pollSec })}
          />
          <SwitchRow
            title={t('receivers.edit.enabled')}
            description={t('receivers.edit.enabledDescription')}
            isOn={form.fields.enabled}
            onChange={(enabled) => form.updateFields({ enabled })}
            style={styles.switchRow}
          />
        </ListCard>
        {test && test.phase !== 'running' && (
          <View onLayout={scrollToResult}>
            {test.phase === 'passed' ? (
              <TestPassedCard reports={test.reports} durationMs={test.durationMs} />
            ) : (
              <TestFailedCard test={test} onUseAlternative={handleAlternative} />
            )}
          </View>
        )}
      </ScreenContent>
      <DiscardGuard hasChanges={form.hasChanges} />
      {isConfirmingDeletion && (
        <DeleteReceiverDialog
          receiver={storedReceiver}
          onDeleted={() => returnToReceivers(navigation)}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, gap: SIZES.margin },
  options: { marginTop: 6 },
  switchRow: { minHeight: 76 }
})
