import { fireEvent, screen } from '@testing-library/react-native'

import {
  APP_MESSAGE,
  decodeMessage,
  decodeTraffic,
  encodeMessage,
  PAGE_MESSAGE
} from '../../src/mapPage/messages'

/** The aircraft in the last traffic message that the app sent to a map page. */
export function listMapAircraft({ mapMessages }) {
  const message = mapMessages
    .map((text) => decodeMessage(text, APP_MESSAGE))
    .findLast(({ type }) => type === APP_MESSAGE.traffic)
  return decodeTraffic(message).reports
}

/** Taps the aircraft `hex` on the map, or empty space when `hex` is null. */
export function tapMap(hex) {
  fireEvent(screen.getByTestId('map-web-view'), 'message', encodeMessage(PAGE_MESSAGE.tap, { hex }))
}
