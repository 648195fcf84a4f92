import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent } from 'react'

import { getDateLimits } from './getDateLimits'

/**
 * Shows the system date dialog, which has no title, while mounted. The library's own component
 * resets the selection whenever a callback prop changes identity, so this one opens it once.
 */
export function AndroidDatePicker({
  valueMs,
  minimumMs,
  maximumMs,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss
}) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date.getTime()))
  const handleDismiss = useEffectEvent(() => onDismiss())
  const getDialogOptions = useEffectEvent(() => ({
    mode: 'date',
    value: new Date(valueMs),
    ...getDateLimits({ minimumMs, maximumMs }),
    positiveButton: { label: confirmLabel },
    negativeButton: { label: cancelLabel }
  }))

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss
    })
    return () => {
      DateTimePickerAndroid.dismiss('date')
    }
  }, [])

  return null
}
