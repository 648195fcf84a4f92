import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { matchesAlertRule } from '../../tracking'
import { showToast } from '../status'
import { saveAlertRule } from './actions/saveAlertRule'
import { deleteAlertRule, setAirframeMuted, upsertAlertRule } from './alertsSlice'
import { createAlertRule } from './createAlertRule'
import { selectAlertRules, selectMutedHexes } from './selectors'

/** An airframe is watched while it is not muted and an enabled airframe rule matches it. */
export function useAirframeWatch({ hex, registration }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const isMuted = useSelector(selectMutedHexes).includes(hex)
  const rules = useSelector(selectAlertRules).filter(
    (rule) => rule.kind === 'airframe' && matchesAlertRule(rule, { hex, registration }, {})
  )
  const isWatched = !isMuted && rules.some(({ enabled }) => enabled)

  function showUndoToast(messageKey, onUndo) {
    const message = t(messageKey, { name: registration ?? hex.toUpperCase() })
    dispatch(showToast({ message, action: { label: t('common.undo'), onPress: onUndo } }))
  }

  function restoreRules() {
    rules.forEach((rule) => dispatch(upsertAlertRule(rule)))
  }

  function startWatch() {
    // The address is in every message, whereas the registration depends on the receiver.
    const rule =
      rules[0] ?? createAlertRule({ kind: 'airframe', value: hex.toUpperCase(), registration })
    dispatch(setAirframeMuted({ hex, isMuted: false }))
    dispatch(saveAlertRule({ ...rule, enabled: true }))
    showUndoToast('alerts.watch.started', () => {
      if (rules.length === 0) dispatch(deleteAlertRule(rule.id))
      restoreRules()
      dispatch(setAirframeMuted({ hex, isMuted }))
    })
  }

  function stopWatch() {
    rules.forEach(({ id }) => dispatch(deleteAlertRule(id)))
    showUndoToast('alerts.watch.stopped', restoreRules)
  }

  return { isWatched, toggleWatch: isWatched ? stopWatch : startWatch }
}
