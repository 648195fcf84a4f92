import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../store/settings'
import { commonStyles } from '../../styles/commonStyles'
import { COLORS } from '../../styles/tokens'
import { AppText, Screen, ScreenContent, useLayout, useScrollTarget } from '../../ui'
import { DisclaimerCard } from './components/DisclaimerCard'
import { HomeCard } from './components/HomeCard'
import { SetupButtons } from './components/SetupButtons'
import { WelcomeArtwork } from './components/WelcomeArtwork'

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { isLandscape } = useLayout()
  const { scrollRef, onTargetLayout, scrollToTarget } = useScrollTarget()
  const [isAccepted, setIsAccepted] = useState(false)
  const [isSubmitted, setIsSubmitted] = useState(false)

  /** Opens the tabs, with the screen `routeName` above them. */
  function handleContinue({ routeName, demo = false }) {
    setIsSubmitted(true)
    if (!isAccepted) {
      scrollToTarget()
      return
    }
    dispatch(updateSettings({ disclaimerAccepted: true, demo }))
    const routes = ['Tabs', routeName].filter(Boolean).map((name) => ({ name }))
    navigation.reset({ index: routes.length - 1, routes })
  }

  return (
    <Screen>
      <ScreenContent ref={scrollRef} contentStyle={isLandscape ? styles.columns : styles.column}>
        <View style={isLandscape ? styles.sideIntroduction : styles.introduction}>
          <WelcomeArtwork />
          <AppText
            variant="wordmark"
            role="heading"
            maxFontSizeMultiplier={1.3}
            style={commonStyles.centeredText}
          >
            {t('common.appName')}
          </AppText>
          <AppText color={COLORS.textMuted} style={styles.tagline}>
            {t('welcome.tagline')}
          </AppText>
        </View>
        <View onLayout={onTargetLayout} style={[styles.form, isLandscape && commonStyles.fill]}>
          <DisclaimerCard
            isAccepted={isAccepted}
            hasError={isSubmitted && !isAccepted}
            onChange={setIsAccepted}
          />
          <HomeCard onEdit={() => navigation.navigate('HomeLocation')} />
          <SetupButtons onContinue={handleContinue} />
        </View>
      </ScreenContent>
    </Screen>
  )
}

const styles = StyleSheet.create({
  column: { maxWidth: 480, justifyContent: 'center', gap: 0 },
  columns: { maxWidth: 900, flexDirection: 'row', alignItems: 'center', gap: 24 },
  introduction: { flexGrow: 1, maxHeight: 400, justifyContent: 'center' },
  sideIntroduction: { flex: 0.8, alignSelf: 'stretch', justifyContent: 'center' },
  tagline: { marginTop: 4, textAlign: 'center', fontSize: 15, lineHeight: 22, paddingBottom: 12 },
  form: { gap: 8, paddingTop: 8 }
})
