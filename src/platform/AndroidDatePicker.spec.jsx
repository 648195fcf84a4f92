import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'

import { AndroidDatePicker } from './AndroidDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() }
}))

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0]

beforeEach(() => jest.clearAllMocks())

it('opens the dialog on the value, within the given limit', () => {
  render(<AndroidDatePicker valueMs={1000} minimumMs={null} maximumMs={2000} />)

  expect(getDialogOptions()).toMatchObject({
    value: new Date(1000),
    minimumDate: undefined,
    maximumDate: new Date(2000)
  })
})

it('does not reopen the dialog when a callback changes', () => {
  render(<AndroidDatePicker valueMs={1000} onConfirm={() => {}} />)

  screen.rerender(<AndroidDatePicker valueMs={1000} onConfirm={() => {}} />)

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})

it('passes the selected time to the latest onConfirm', () => {
  const onConfirm = jest.fn()
  render(<AndroidDatePicker valueMs={1000} onConfirm={() => {}} />)
  screen.rerender(<AndroidDatePicker valueMs={1000} onConfirm={onConfirm} />)

  getDialogOptions().onValueChange({}, new Date(5000))

  expect(onConfirm).toHaveBeenCalledWith(5000)
})

it('reports a dismissal', () => {
  const onDismiss = jest.fn()
  render(<AndroidDatePicker valueMs={1000} onDismiss={onDismiss} />)

  getDialogOptions().onDismiss()

  expect(onDismiss).toHaveBeenCalledTimes(1)
})

it('closes the dialog on unmount', () => {
  render(<AndroidDatePicker valueMs={1000} />)

  screen.unmount()

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date')
})
