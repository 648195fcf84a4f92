import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { joinParts } from '../../i18n'
import { DATA_CREDITS } from '../../reference'
import { usePlatform } from '../../session'
import { commonStyles } from '../../styles/commonStyles'
import { COLORS, SIZES } from '../../styles/tokens'
import {
  AppText,
  ListCard,
  ListRow,
  Logo,
  Notice,
  Screen,
  ScreenContent,
  SectionHeader,
  StackHeader
} from '../../ui'

export function AboutScreen() {
  const { t } = useTranslation()
  const { appVersion } = usePlatform()
  return (
    <Screen>
      <StackHeader title={t('settings.about.title')} />
      <ScreenContent>
        <View style={styles.identity}>
          <Logo size={80} />
          <AppText variant="wordmark" maxFontSizeMultiplier={1.3} style={commonStyles.centeredText}>
            {t('common.appName')}
          </AppText>
          <AppText color={COLORS.textMuted}>
            {t('settings.about.version', { version: appVersion })}
          </AppText>
        </View>
        <Notice
          tone="surface"
          icon="shield-lock-outline"
          title={t('settings.about.privacyTitle')}
          message={t('settings.about.privacyMessage')}
        />
        <SectionHeader title={t('settings.about.credits')} />
        <ListCard dividerInset={SIZES.margin}>
          {DATA_CREDITS.map(({ name, use, licence }) => (
            <ListRow key={name} accessible title={name} description={joinParts(use, licence)} />
          ))}
        </ListCard>
      </ScreenContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: 8, paddingBottom: SIZES.margin, gap: 4 }
})
