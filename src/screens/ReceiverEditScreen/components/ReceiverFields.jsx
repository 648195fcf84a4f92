import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  DEFAULT_PATH,
  getNameLength,
  MAX_NAME_LENGTH,
  MAX_PORT,
  MIN_PORT
} from '../../../receivers'
import { commonStyles } from '../../../styles/commonStyles'
import { SIZES } from '../../../styles/tokens'
import { TextField, useLayout } from '../../../ui'

// A change that adds at least this many characters is a paste, not a keystroke.
const PASTE_MIN_LENGTH = 5

const ERROR_VALUES = {
  maxNameLength: MAX_NAME_LENGTH,
  minPort: MIN_PORT,
  maxPort: MAX_PORT,
  defaultPath: DEFAULT_PATH
}

const ADDRESS_INPUT_PROPS = { isMonospace: true, autoCapitalize: 'none', autoComplete: 'off' }

/** The text fields of `form`, the result of `useReceiverForm`. */
export function ReceiverFields({ form }) {
  const { t } = useTranslation()
  const { hasLargeText } = useLayout()
  const hostRef = useRef(null)
  const portRef = useRef(null)
  const pathRef = useRef(null)

  function getFieldProps(fieldName, nextFieldRef) {
    const error = form.getError(fieldName)
    return {
      label: t(`receivers.edit.${fieldName}`),
      value: form.fields[fieldName],
      error:
        error && t(`receivers.errors.${fieldName}.${error.kind}`, { ...ERROR_VALUES, ...error }),
      returnKeyType: nextFieldRef ? 'next' : 'done',
      submitBehavior: nextFieldRef ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextFieldRef?.current.focus(),
      onChangeText: (text) => form.updateFields({ [fieldName]: text }),
      onBlur: () => form.markFieldsTouched([fieldName])
    }
  }

  function handleHostChange(host) {
    form.updateFields({ host })
    if (host.length - form.fields.host.length >= PASTE_MIN_LENGTH) form.markFieldsTouched(['host'])
  }

  return (
    <>
      <TextField
        {...getFieldProps('name', hostRef)}
        suffix={`${getNameLength(form.fields.name)}/${MAX_NAME_LENGTH}`}
        autoCapitalize="sentences"
        selectTextOnFocus
      />
      <View style={hasLargeText ? styles.column : styles.row}>
        <TextField
          {...getFieldProps('host', portRef)}
          {...ADDRESS_INPUT_PROPS}
          ref={hostRef}
          keyboardType="url"
          placeholder={t('receivers.edit.hostExample')}
          hint={form.fields.host === '' && t('receivers.edit.hostHint')}
          onChangeText={handleHostChange}
          style={!hasLargeText && commonStyles.fill}
        />
        <TextField
          {...getFieldProps('port', pathRef)}
          {...ADDRESS_INPUT_PROPS}
          ref={portRef}
          keyboardType="number-pad"
          style={!hasLargeText && styles.port}
        />
      </View>
      <TextField
        {...getFieldProps('path')}
        {...ADDRESS_INPUT_PROPS}
        ref={pathRef}
        keyboardType="url"
      />
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  column: { gap: SIZES.margin },
  port: { width: 96 }
})
