import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { selectSettings, updateSettings } from '../../../store/settings'
import { COLORS } from '../../../styles/tokens'
import { NUMBER_FIELDS, validateNumbers } from '../../../tools/numberFields'
import { AppButton, AppDialog, EVENT_STYLES, ListRow, NumberField } from '../../../ui'

/**
 * Keeps the text in its own state. Props pass through the dialog's portal one render late, and the
 * native input would revert each keystroke to the stale `value` and move its cursor.
 */
function ThresholdField({ initialInput, onChangeText, ...fieldProps }) {
  const [input, setInput] = useState(initialInput)

  function handleChangeText(text) {
    setInput(text)
    onChangeText(text)
  }

  return <NumberField input={input} onChangeText={handleChangeText} {...fieldProps} />
}

function ThresholdDialog({ kind, settingNames, onClose }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const settings = useSelector(selectSettings)
  const [edits, setEdits] = useState(null)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const inputs = { ...settings, ...edits }
  const { isValid, values, errors } = validateNumbers(inputs, settingNames, settings.units)

  function handleSave() {
    setIsSubmitted(true)
    if (!isValid) return
    dispatch(updateSettings(values))
    onClose()
  }

  return (
    <AppDialog
      title={t(`settings.${kind}.title`)}
      message={t(`settings.${kind}.message`)}
      // A tap beside the dialog must not discard typed text.
      onDismiss={edits ? undefined : onClose}
      actions={
        <>
          <AppButton mode="text" label={t('common.cancel')} onPress={onClose} />
          <AppButton mode="text" label={t('common.save')} onPress={handleSave} />
        </>
      }
    >
      {settingNames.map((name) => (
        <ThresholdField
          key={name}
          name={name}
          label={t(`common.limitFields.${NUMBER_FIELDS[name].quantity}`)}
          initialInput={settings[name]}
          error={isSubmitted && errors[name]}
          backgroundColor={COLORS.raised}
          onChangeText={(text) => setEdits({ ...edits, [name]: text })}
          onSubmitEditing={handleSave}
        />
      ))}
    </AppDialog>
  )
}

/**
 * The limits of the sighting `kind`. `heightName` and `distanceName` are the settingNames of
 * settings.
 */
export function ThresholdRow({ kind, heightName, distanceName }) {
  const { t } = useTranslation()
  const { formatThreshold } = useFormatters()
  const settings = useSelector(selectSettings)
  const [isEditing, setIsEditing] = useState(false)

  return (
    <>
      <ListRow
        icon={EVENT_STYLES[kind].icon}
        title={t(`settings.${kind}.title`)}
        description={t(`settings.${kind}.value`, {
          height: heightName && formatThreshold('altitude', settings[heightName]),
          distance: formatThreshold('distance', settings[distanceName])
        })}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ThresholdDialog
          kind={kind}
          settingNames={[heightName, distanceName].filter(Boolean)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  )
}
