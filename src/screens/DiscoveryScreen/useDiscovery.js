import { useCallback, useEffect, useRef, useState } from 'react'

import { discoverReceivers } from '../../receivers'
import { usePlatform } from '../../session'

const INITIAL_SCAN = { phase: 'scanning', checkedCount: 0, hostCount: null, feeds: [] }

/**
 * Scans on mount, when the device's address changes, and on return to the app. `scan.phase` is
 * `scanning` or the `kind` that `discoverReceivers` resolves to.
 */
export function useDiscovery() {
  const { fetch, clock, os, network, appState } = usePlatform()
  const [scan, setScan] = useState(INITIAL_SCAN)
  const controllerRef = useRef(null)
  const scannedAddressRef = useRef(null)

  const startScan = useCallback(async () => {
    controllerRef.current?.abort()
    controllerRef.current = new AbortController()
    const { signal } = controllerRef.current
    const updateScan = (changes) => setScan((currentScan) => ({ ...currentScan, ...changes }))

    setScan(INITIAL_SCAN)
    const networkState = await network.getState()
    scannedAddressRef.current = networkState.ipAddress
    const options = { fetch, clock, os, networkState, signal, onProgress: updateScan }
    const { kind } = await discoverReceivers(options)
    if (!signal.aborted) updateScan({ phase: kind })
  }, [fetch, clock, os, network])

  function cancelScan() {
    controllerRef.current.abort()
    setScan((currentScan) => ({ ...currentScan, phase: 'cancelled' }))
  }

  useEffect(() => {
    startScan()
    const unsubscribe = network.subscribe(({ ipAddress }) => {
      if (ipAddress !== scannedAddressRef.current) startScan()
    })
    return () => {
      unsubscribe()
      controllerRef.current.abort()
    }
  }, [network, startScan])

  // Requests fail while the iOS permission prompt is open, and pause in the background.
  const isResultFinal =
    scan.phase === 'cancelled' || (scan.phase === 'finished' && scan.feeds.length > 0)
  useEffect(() => {
    if (isResultFinal) return undefined
    return appState.subscribe((isActive) => isActive && startScan())
  }, [appState, isResultFinal, startScan])

  return { scan, startScan, cancelScan }
}
