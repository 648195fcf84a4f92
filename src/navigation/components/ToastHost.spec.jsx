import { configureStore } from '@reduxjs/toolkit'
import { render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Snackbar } from 'react-native-paper'
import { Provider as StoreProvider } from 'react-redux'

import { showToast, statusReducer } from '../../store/status'
import { ToastHost } from './ToastHost'

it('shows the toast above an open keyboard', () => {
  useKeyboardState.mockImplementation((selectValue) => selectValue({ height: 300 }))
  const store = configureStore({ reducer: { status: statusReducer } })
  store.dispatch(showToast({ message: 'Saved' }))

  render(
    <StoreProvider store={store}>
      <ToastHost />
    </StoreProvider>
  )

  const { wrapperStyle } = screen.UNSAFE_getByType(Snackbar).props
  expect(StyleSheet.flatten(wrapperStyle).bottom).toBeGreaterThan(300)
})
