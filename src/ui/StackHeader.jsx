import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { COLORS, SIZES } from '../styles/tokens'
import { AppText } from './AppText'
import { IconButton } from './IconButton'

/** Back arrow, `title` (or `children` in its position) and the `right` actions. */
export function StackHeader({ title, right, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        color={COLORS.text}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {children ?? (
          <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
        )}
      </View>
      {right}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.header,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center'
  },
  title: { flex: 1, marginLeft: 4 }
})
