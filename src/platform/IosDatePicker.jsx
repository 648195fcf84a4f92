import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button, Dialog, Portal } from 'react-native-paper'

import { COLORS } from '../styles/tokens'
import { getDateLimits } from './getDateLimits'

/** The iOS calendar is a plain view, so this component supplies the dialog and its buttons. */
export function IosDatePicker({
  valueMs,
  minimumMs,
  maximumMs,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss
}) {
  const [selectedDate, setSelectedDate] = useState(() => new Date(valueMs))

  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView contentContainerStyle={styles.content}>
          <DateTimePicker
            mode="date"
            display="inline"
            themeVariant="dark"
            accentColor={COLORS.primary}
            value={selectedDate}
            {...getDateLimits({ minimumMs, maximumMs })}
            onValueChange={(_event, date) => setSelectedDate(date)}
          />
        </ScrollView>
        <Dialog.Actions>
          <Button onPress={() => onDismiss()}>{cancelLabel}</Button>
          <Button onPress={() => onConfirm(selectedDate.getTime())}>{confirmLabel}</Button>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  // The calendar needs 320 pt, which Paper's default margins do not leave on a small phone.
  dialog: { alignSelf: 'center', marginHorizontal: 0, maxHeight: '100%', width: 352 },
  content: { alignItems: 'center' }
})
