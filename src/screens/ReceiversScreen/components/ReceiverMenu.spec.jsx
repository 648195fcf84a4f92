import { act, screen } from '@testing-library/react-native'
import { BackHandler, Platform } from 'react-native'

import { renderReceiversScreen } from '../../../../dev/testing/renderReceiversScreen'
import { pressButtons } from '../../../../dev/testing/screenActions'

afterEach(() => jest.restoreAllMocks())

it("Android's back button closes the menu and keeps the screen", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener')
  const { app } = await renderReceiversScreen()
  jest.replaceProperty(Platform, 'OS', 'android')
  await pressButtons(app, 'Options for Rooftop')

  // Android calls the latest handler first, until one returns true.
  const handlers = addListener.mock.calls.map(([, handler]) => handler).reverse()
  await act(async () => handlers.some((handleBack) => handleBack()))

  expect(screen.queryByRole('menuitem')).toBeNull()
  expect(screen.getByRole('button', { name: 'Options for Rooftop' })).toBeOnTheScreen()
})
