import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '../../../i18n'
import { useServices } from '../../../session'
import { COLORS } from '../../../styles/tokens'
import { MINUTE_MS } from '../../../tools/time'
import { Card, SectionHeader, StatGrid, useLogbookQuery, useNowMs } from '../../../ui'

function useLoggedText(hex) {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const loadAirframe = useCallback((logbook) => logbook.getAirframe(hex), [hex])
  const { data: airframe, isLoading } = useLogbookQuery(loadAirframe, {
    refreshIntervalMs: MINUTE_MS
  })
  if (isLoading || !airframe?.flightCount) return null
  return t('live.sheet.logged', {
    count: airframe.flightCount,
    date: formatDate(airframe.firstSeenAt)
  })
}

export function AirframeSection({ aircraft }) {
  const { t } = useTranslation()
  const { reference } = useServices()
  const { formatAge, formatTime } = useFormatters()
  const nowMs = useNowMs()
  const { hex, typeCode, seenAt } = aircraft

  const createStat = (key, text, textProps) => ({
    label: t(`live.sheet.${key}`),
    text,
    ...textProps
  })
  const identifierProps = { variant: 'callsign', selectable: true }
  const nameProps = { variant: 'label', columnSpan: 2 }
  const stats = [
    createStat('registration', aircraft.registration, identifierProps),
    createStat('hex', hex.toUpperCase(), identifierProps),
    createStat('squawk', aircraft.squawk, {
      ...identifierProps,
      color: aircraft.isEmergency ? COLORS.danger : COLORS.text
    }),
    createStat('callsign', aircraft.callsign, identifierProps),
    createStat('type', reference?.getTypeName(typeCode) ?? typeCode, nameProps),
    createStat('country', reference?.getCountry(hex), { variant: 'label' }),
    createStat('operator', aircraft.operator, nameProps),
    createStat('lastSeen', formatTime(seenAt, { hasSeconds: true }), {
      ...nameProps,
      unit: formatAge(nowMs - seenAt)
    })
  ]

  return (
    <>
      <SectionHeader title={t('live.sheet.airframe')} detail={useLoggedText(hex)} />
      <Card tone="raised">
        <StatGrid stats={stats} />
      </Card>
    </>
  )
}
