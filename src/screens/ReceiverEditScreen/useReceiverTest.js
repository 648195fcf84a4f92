import { useEffect, useState } from 'react'

import { fetchAircraftDocument, findAlternativeEndpoint, getDocumentUrl } from '../../receivers'
import { usePlatform } from '../../session'

async function runTest({ address, onUpdate, ...requestOptions }) {
  const { clock } = requestOptions
  const startMs = clock.getMonotonicMs()
  const result = await fetchAircraftDocument({ ...requestOptions, address })
  if (result.kind === 'ok') {
    const durationMs = Math.round(clock.getMonotonicMs() - startMs)
    onUpdate({ phase: 'passed', reports: result.reports, durationMs })
    return
  }

  onUpdate({ phase: 'probing', failure: result, alternative: null })
  const alternative = await findAlternativeEndpoint({ ...requestOptions, failedAddress: address })
  onUpdate({ phase: 'failed', failure: result, alternative })
}

/**
 * `startTest(address)` fetches once. `test.phase` is `running`, `passed`, `probing` or `failed`.
 * `test` is null, and its requests are cancelled, unless it is the test of `currentAddress`.
 */
export function useReceiverTest(currentAddress) {
  const { fetch, clock } = usePlatform()
  const [request, setRequest] = useState(null)
  const [test, setTest] = useState(null)
  const isCurrent =
    request !== null &&
    currentAddress !== null &&
    getDocumentUrl(request.address) === getDocumentUrl(currentAddress)
  if (request && !isCurrent) setRequest(null)

  useEffect(() => {
    if (!request) return undefined
    const controller = new AbortController()
    const { signal } = controller
    const onUpdate = (nextTest) => signal.aborted || setTest(nextTest)
    runTest({ fetch, clock, signal, address: request.address, onUpdate })
    return () => controller.abort()
  }, [fetch, clock, request])

  function startTest(address) {
    setRequest({ address })
    setTest({ phase: 'running' })
  }

  return { test: isCurrent ? test : null, startTest }
}
