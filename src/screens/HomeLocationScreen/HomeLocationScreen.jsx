import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'

import { selectStoredHome, updateSettings } from '../../store/settings'
import { commonStyles } from '../../styles/commonStyles'
import { SIZES } from '../../styles/tokens'
import { validateNumbers } from '../../tools/numberFields'
import {
  AppButton,
  DiscardGuard,
  Screen,
  ScreenContent,
  StackHeader,
  useDeviceLocation,
  useLayout,
  useScrollTarget
} from '../../ui'
import { HomeFields } from './components/HomeFields'
import { LocationFailureNotice } from './components/LocationFailureNotice'
import { PinMap } from './components/PinMap'
import { getMapView } from './homePosition'
import { useHomeForm } from './useHomeForm'

export function HomeLocationScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const insets = useSafeAreaInsets()
  const { isLandscape } = useLayout()
  const storedHome = useSelector(selectStoredHome)
  const form = useHomeForm()
  const mapRef = useRef(null)
  const { scrollRef, onTargetLayout, scrollToTarget } = useScrollTarget()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const [isSaved, setIsSaved] = useState(false)

  /** A change that does not come from the map moves the map. */
  function handleInputs(changes) {
    form.setInputs(changes)
    if (changes.lat === undefined && changes.lon === undefined) return
    const { isValid, values } = validateNumbers({ ...form.inputs, ...changes }, ['lat', 'lon'])
    if (isValid) mapRef.current?.moveTo(getMapView(values, { isPrecise: true }))
  }

  const { requestPosition, isLocating, failure } = useDeviceLocation(handleInputs)

  function handleSave() {
    setIsSubmitted(true)
    if (!form.home) {
      scrollToTarget()
      return
    }
    dispatch(updateSettings({ home: form.home }))
    setIsSaved(true)
  }

  // Several screens open this one, so it goes back, after `DiscardGuard` has rendered as inactive.
  useEffect(() => {
    if (isSaved) navigation.goBack()
  }, [isSaved, navigation])

  const map = (
    <PinMap
      mapRef={mapRef}
      view={getMapView(form.position, { isPrecise: storedHome !== null || form.hasChanges })}
      isLocating={isLocating}
      onLocate={requestPosition}
      onMove={form.setInputs}
      style={isLandscape ? [styles.sideMap, { marginBottom: insets.bottom + 8 }] : styles.topMap}
    />
  )

  return (
    <Screen>
      <StackHeader title={t('settings.home.title')} />
      <View style={styles.columns}>
        {isLandscape && map}
        <View style={isLandscape ? styles.sideForm : commonStyles.fill}>
          <ScreenContent
            ref={scrollRef}
            contentStyle={[styles.content, isLandscape && styles.sideContent]}
            footer={
              <AppButton label={t('common.save')} onPress={handleSave} style={commonStyles.fill} />
            }
          >
            {failure && <LocationFailureNotice failure={failure} />}
            {!isLandscape && map}
            <View onLayout={onTargetLayout} style={styles.content}>
              <HomeFields
                inputs={form.inputs}
                errors={isSubmitted ? form.errors : {}}
                elevationAirport={form.elevationAirport}
                onChange={handleInputs}
              />
            </View>
          </ScreenContent>
        </View>
      </View>
      <DiscardGuard hasChanges={form.hasChanges && !isSaved} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { gap: 12 },
  topMap: { flexGrow: 1, minHeight: 220 },
  sideMap: { flex: 1, marginLeft: SIZES.margin },
  sideForm: { width: 360 },
  sideContent: { paddingTop: 8 }
})
