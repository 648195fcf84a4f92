import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { useFormatters } from '../../../i18n'
import { fetchReceiverInfo } from '../../../receivers'
import { usePlatform, useServices } from '../../../session'
import { updateSettings } from '../../../store/settings'
import { showToast } from '../../../store/status'
import { AppButton, Notice } from '../../../ui'

/** Offers the position in the first `receiver.json` of `receivers` that has one as Home. */
export function HomeOffer({ receivers }) {
  const { t } = useTranslation()
  const { formatPosition, formatWithUnit } = useFormatters()
  const dispatch = useDispatch()
  const [offer, setOffer] = useState(null)
  const [isDeclined, setIsDeclined] = useState(false)

  if (isDeclined) return null
  if (!offer) {
    return receivers.map((receiver) => (
      <PositionLoader key={receiver.id} receiver={receiver} onLoad={setOffer} />
    ))
  }

  const { receiverName, position, airport } = offer
  const elevationFt = airport?.elevationFt ?? null
  const sentences = [
    t('receivers.homeOffer.message', {
      name: receiverName,
      position: formatPosition(position)
    })
  ]
  if (elevationFt !== null) {
    const elevation = formatWithUnit('altitude', elevationFt)
    sentences.push(t('receivers.homeOffer.elevation', { elevation, airportName: airport.name }))
  }

  function acceptOffer() {
    dispatch(updateSettings({ home: { ...position, elevationFt } }))
    dispatch(showToast({ message: t('receivers.homeOffer.done') }))
  }

  return (
    <Notice
      icon="home-map-marker"
      title={t('receivers.homeOffer.title')}
      message={sentences.join(' ')}
    >
      <AppButton mode="text" label={t('common.notNow')} onPress={() => setIsDeclined(true)} />
      <AppButton mode="text" label={t('receivers.homeOffer.accept')} onPress={acceptOffer} />
    </Notice>
  )
}

/** Renders nothing. Calls `onLoad` once if `receiver` publishes its position. */
function PositionLoader({ receiver, onLoad }) {
  const { fetch, clock } = usePlatform()
  const { reference } = useServices()

  useEffect(() => {
    if (!reference) return undefined
    const controller = new AbortController()
    const { signal } = controller

    async function loadPosition() {
      const { position } = await fetchReceiverInfo({ fetch, clock, address: receiver, signal })
      if (!position) return
      const airport = await reference.findNearestAirport(position).catch(() => null)
      if (!signal.aborted) onLoad({ receiverName: receiver.name, position, airport })
    }

    loadPosition()
    return () => controller.abort()
  }, [fetch, clock, reference, receiver, onLoad])

  return null
}
