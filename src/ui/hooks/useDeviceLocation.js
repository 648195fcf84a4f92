import { useState } from 'react'

import { usePlatform } from '../../session'

/**
 * `requestPosition` asks for the device's position and awaits `onPosition({ lat, lon })`. `failure`
 * is `denied` or `unavailable` after a request that failed, and otherwise `null`.
 */
export function useDeviceLocation(onPosition) {
  const { location } = usePlatform()
  const [isLocating, setIsLocating] = useState(false)
  const [failure, setFailure] = useState(null)

  async function requestPosition() {
    setIsLocating(true)
    const { kind, lat, lon } = await location.getCurrentPosition()
    if (kind === 'ok') await onPosition({ lat, lon })
    setFailure(kind === 'ok' ? null : kind)
    setIsLocating(false)
  }

  return { requestPosition, isLocating, failure }
}
