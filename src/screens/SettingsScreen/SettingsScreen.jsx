import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { useFormatters } from '../../i18n'
import { usePlatform } from '../../session'
import { selectStoredReceivers } from '../../store/receivers'
import { selectSettings, updateSettings } from '../../store/settings'
import {
  ListCard,
  ListRow,
  NotificationsOffBanner,
  Screen,
  ScreenContent,
  SectionHeader,
  StackHeader,
  SwitchRow
} from '../../ui'
import { DisclaimerRow } from './components/DisclaimerRow'
import { ExportRow } from './components/ExportRow'
import { RetentionRow } from './components/RetentionRow'
import { StorageRow } from './components/StorageRow'
import { ThresholdRow } from './components/ThresholdRow'
import { UnitsRow } from './components/UnitsRow'

function Section({ name, children }) {
  const { t } = useTranslation()
  return (
    <>
      <SectionHeader title={t(`settings.sections.${name}`)} />
      <ListCard>{children}</ListCard>
    </>
  )
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { appVersion } = usePlatform()
  const { formatPosition } = useFormatters()
  const { demo, home, keepsScreenAwake, usesSplitLayout } = useSelector(selectSettings)
  const receivers = useSelector(selectStoredReceivers)

  return (
    <Screen>
      <StackHeader title={t('common.settings')} />
      <ScreenContent>
        <NotificationsOffBanner />
        <Section name="general">
          <ListRow
            icon="home-map-marker"
            title={t('settings.home.title')}
            description={home ? formatPosition(home) : t('settings.home.notSet')}
            onPress={() => navigation.navigate('HomeLocation')}
          />
          <UnitsRow />
          <ListRow
            icon="access-point"
            title={t('receivers.title')}
            description={t('settings.receivers.count', { count: receivers.length })}
            onPress={() => navigation.navigate('Receivers')}
          />
        </Section>
        <Section name="sightings">
          <ThresholdRow kind="lowPass" heightName="lowPassFt" distanceName="lowPassNm" />
          <ThresholdRow kind="closestApproach" distanceName="closeNm" />
        </Section>
        <Section name="logbook">
          <RetentionRow />
          <StorageRow />
          <ExportRow />
          <ListRow
            icon="backup-restore"
            title={t('settings.backup.title')}
            description={t('settings.backup.description')}
            onPress={() => navigation.navigate('Backup')}
          />
        </Section>
        <Section name="display">
          <SwitchRow
            icon="brightness-6"
            title={t('settings.keepAwake.title')}
            description={t('settings.keepAwake.description')}
            isOn={keepsScreenAwake}
            onChange={(isOn) => dispatch(updateSettings({ keepsScreenAwake: isOn }))}
          />
          <SwitchRow
            icon="view-agenda-outline"
            title={t('settings.splitLayout.title')}
            description={t('settings.splitLayout.description')}
            isOn={usesSplitLayout}
            onChange={(isOn) => dispatch(updateSettings({ usesSplitLayout: isOn }))}
          />
        </Section>
        <Section name="app">
          <SwitchRow
            icon="play-circle-outline"
            title={t('settings.demo.title')}
            description={t('settings.demo.description')}
            isOn={demo}
            onChange={(isOn) => dispatch(updateSettings({ demo: isOn }))}
          />
          <DisclaimerRow />
          <ListRow
            icon="information-outline"
            title={t('settings.about.title')}
            description={t('settings.about.version', { version: appVersion })}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScreenContent>
    </Screen>
  )
}
