import DateTimePicker from '@react-native-community/datetimepicker'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { PaperProvider } from 'react-native-paper'

import { IosDatePicker } from './IosDatePicker'

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null))
jest.useFakeTimers()

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() }
  render(
    <IosDatePicker
      valueMs={1000}
      title="From"
      confirmLabel="OK"
      cancelLabel="Cancel"
      {...callbacks}
    />,
    { wrapper: PaperProvider }
  )
  return callbacks
}

function selectDate(timeMs) {
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(timeMs)))
}

it('confirms the initial value when no date was selected', () => {
  const { onConfirm } = renderPicker()

  fireEvent.press(screen.getByText('OK'))

  expect(onConfirm.mock.calls).toEqual([[1000]])
})

it('confirms only the last selected date', () => {
  const { onConfirm } = renderPicker()
  selectDate(3000)
  selectDate(5000)

  fireEvent.press(screen.getByText('OK'))

  expect(onConfirm.mock.calls).toEqual([[5000]])
})

it('reports the cancel button as a dismissal', () => {
  const { onDismiss } = renderPicker()

  fireEvent.press(screen.getByText('Cancel'))

  expect(onDismiss).toHaveBeenCalledTimes(1)
})
