import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'

import { COLORS, FONTS, SIZES } from '../../../styles/tokens'
import { DENSE_MAX_FONT_SCALE, Icon, IconButton, useLayout } from '../../../ui'

const MAX_TEXT_LENGTH = 100

export function SearchField({ text, onChangeText, onSubmit, style }) {
  const { t } = useTranslation()
  const { hasLargeText, isShort } = useLayout()
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={t('history.logbook.search')}
        placeholder={t(
          hasLargeText || isShort ? 'history.logbook.shortSearchHint' : 'history.logbook.searchHint'
        )}
        placeholderTextColor={COLORS.textMuted}
        selectionColor={COLORS.primary}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance="dark"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          label={t('history.logbook.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: SIZES.touchTarget / 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: COLORS.raised
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: SIZES.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: COLORS.text,
    outlineWidth: 0,
    outlineStyle: 'solid'
  }
})
