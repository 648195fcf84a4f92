import { StyleSheet, View } from 'react-native'
import { TextInput } from 'react-native-paper'

import { COLORS, FONTS } from '../styles/tokens'
import { AppText } from './AppText'

/** An outlined field with its `error` or `hint` below. `backgroundColor` is that of its parent. */
export function TextField({
  label,
  error,
  hint,
  suffix,
  isMonospace = false,
  backgroundColor = COLORS.background,
  style,
  ...inputProps
}) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        right={suffix ? <TextInput.Affix text={suffix} textStyle={styles.suffix} /> : undefined}
        autoCorrect={false}
        keyboardAppearance="dark"
        outlineStyle={styles.outline}
        contentStyle={isMonospace && styles.monospace}
        style={{ backgroundColor }}
        {...inputProps}
      />
      {error ? (
        <AppText variant="caption" role="alert" color={COLORS.danger} style={styles.message}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" style={styles.message}>
          {hint}
        </AppText>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({
  outline: { borderRadius: 12 },
  monospace: { fontFamily: FONTS.mono, fontSize: 15 },
  suffix: { fontSize: 13 },
  message: { paddingHorizontal: 16, paddingTop: 4 }
})
