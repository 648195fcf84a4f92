import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import {
  deleteAlertRule,
  requiresHome,
  saveAlertRule,
  selectAlertRules,
  upsertAlertRule
} from '../../store/alerts'
import { selectHome } from '../../store/settings'
import { showToast } from '../../store/status'
import { commonStyles } from '../../styles/commonStyles'
import {
  AppButton,
  DiscardGuard,
  IconButton,
  Notice,
  Screen,
  ScreenContent,
  StackHeader,
  useScrollTarget
} from '../../ui'
import { KindPicker } from './components/KindPicker'
import { RuleFields } from './components/RuleFields'
import { RuleSummary } from './components/RuleSummary'
import { useRuleForm } from './useRuleForm'

/** Edits the rule with the route parameter `ruleId`, or a new rule without it. */
export function AlertEditScreen({ navigation, route }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const ruleId = route.params?.ruleId
  const storedRule = useSelector(selectAlertRules).find(({ id }) => id === ruleId)
  const home = useSelector(selectHome)
  const { inputs, errors, rule, isDuplicate, hasChanges, setKind, setInput } =
    useRuleForm(storedRule)
  const { scrollRef, onTargetLayout, scrollToTarget } = useScrollTarget()
  const [isSubmitted, setIsSubmitted] = useState(false)

  function handleKindChange(kind) {
    setKind(kind)
    setIsSubmitted(false)
  }

  function handleSave() {
    setIsSubmitted(true)
    if (!rule) {
      scrollToTarget()
    } else if (isDuplicate) {
      dispatch(showToast({ message: t('alerts.edit.duplicate') }))
    } else {
      dispatch(saveAlertRule(rule))
      navigation.popTo('Alerts')
    }
  }

  function handleDelete() {
    const action = { label: t('common.undo'), onPress: () => dispatch(upsertAlertRule(storedRule)) }
    dispatch(deleteAlertRule(ruleId))
    dispatch(showToast({ message: t('alerts.edit.deleted'), action }))
    navigation.popTo('Alerts')
  }

  return (
    <Screen>
      <StackHeader
        title={t(ruleId ? 'alerts.edit.editTitle' : 'alerts.edit.addTitle')}
        right={
          storedRule && (
            <IconButton
              icon="trash-can-outline"
              label={t('alerts.edit.delete')}
              onPress={handleDelete}
            />
          )
        }
      />
      <ScreenContent
        ref={scrollRef}
        contentStyle={styles.content}
        footer={
          <AppButton label={t('common.save')} onPress={handleSave} style={commonStyles.fill} />
        }
      >
        <KindPicker value={inputs.kind} onChange={handleKindChange} />
        <View onLayout={onTargetLayout} style={styles.content}>
          <RuleFields inputs={inputs} errors={isSubmitted ? errors : {}} onChange={setInput}>
            <RuleSummary kind={inputs.kind} rule={rule} />
          </RuleFields>
        </View>
        {!home && requiresHome(inputs.kind) && (
          <Notice
            tone="warning"
            icon="home-map-marker"
            title={t('alerts.edit.homeMissing')}
            message={t('alerts.edit.homeMissingMessage')}
          >
            <AppButton
              mode="text"
              label={t('common.setHome')}
              onPress={() => navigation.navigate('HomeLocation')}
            />
          </Notice>
        )}
      </ScreenContent>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: 12 }
})
