import { THREE_AIRCRAFT } from '../../../dev/mockReceiver/threeAircraft'
import { buildState } from '../../../dev/testing/storedState'
import { acceptDisclaimer, pressButton } from '../../support/pageActions'

export async function captureFirstRun({ app, page, capture }) {
  await app.open()
  await capture('first-run')
  await pressButton(page, 'Locate me')
  await pressButton(page, 'Find receiver')
  await capture('disclaimer-required')
}

export async function captureLocationDenied({ app, page, capture }) {
  await app.open({ device: { locationPermission: 'denied' } })
  await acceptDisclaimer(page)
  await pressButton(page, 'Locate me')
  await capture('location-denied')
  await pressButton(page, 'Drop pin')
  await capture('pin-world')
  await pressButton(page, 'Locate me')
  await pressButton(page, 'Save')
  await capture('pin-denied')
}

export async function capturePinOnTraffic({ app, page, capture }) {
  const receiver = await app.startReceiver({ aircraft: THREE_AIRCRAFT })
  await app.open({ state: buildState({ receivers: [receiver], home: null, units: 'metric' }) })
  await app.advanceClock(1000)
  await pressButton(page, 'Settings')
  await pressButton(page, /^Home location/)
  await capture('pin-traffic')
  await pressButton(page, 'Locate me')
  await capture('pin-located')
}
